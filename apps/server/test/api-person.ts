import { randomUUID } from 'node:crypto';

import { memberId, SCHEMA_VERSION, scopeOf } from '@focus/domain';

import { anEmail, latestCode } from './addresses.ts';

export const A_PHONE = { name: 'Test phone', timeZone: 'Europe/Berlin', refreshTokenIn: 'body' };

export async function post(server, path: string, body = {}, headers = {}) {
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return { status: response.status, headers: response.headers, body: await response.json() };
}

const target = (table, row) => ({ table, id: row.id, scope: scopeOf(table, row) });
export const creating = (table, row) => ({ op: 'create', ...target(table, row), fields: row });
export const deleting = (table, row) => ({ op: 'delete', ...target(table, row) });
export const updating = (table, row, fields, setEdits = []) => ({
  op: 'update',
  ...target(table, row),
  fields,
  setEdits,
});

/** Someone who talks to the API directly, and so can send what the app never would. */
export async function anApiPerson(server, email = anEmail()) {
  await post(server, '/api/auth/code', { email });
  const code = await latestCode(server, email);
  const { body: account } = await post(server, '/api/auth/sign-in', {
    email,
    code,
    device: A_PHONE,
  });

  const authorization = `Bearer ${account.accessToken}`;
  const call = (path: string, body?) => post(server, path, body, { authorization });
  /** Resolves to the response itself, which need not be JSON. */
  const request = (method: string, path: string, body?) =>
    fetch(server.url + path, {
      method,
      headers: { authorization, ...(body && { 'content-type': 'application/json' }) },
      body: JSON.stringify(body),
    });
  const pull = async (cursors = {}) =>
    (await call('/api/sync/pull', { epoch: null, cursors })).body;
  const rows = async (table) => (await pull()).pages.flatMap((page) => page.rows[table] ?? []);

  const aChange = (writes, overrides = {}) => ({
    id: randomUUID(),
    at: new Date(server.clock.now()).toISOString(),
    schemaVersion: SCHEMA_VERSION,
    writes,
    ...overrides,
  });
  const pushAll = (changes) => call('/api/sync/push', { epoch: null, changes });
  const push = async (writes, overrides?) =>
    (await pushAll([aChange(writes, overrides)])).body.results[0];

  const [workspace] = await rows('workspaces');
  return {
    ...account,
    workspaceId: workspace.id,
    call,
    request,
    pull,
    rows,
    aChange,
    pushAll,
    push,
  };
}

/** A board of the person's, with a project, one column and one card. */
export async function anApiBoard(person) {
  const { workspaceId, userId, email, serverTime: now } = person;
  const boardId = randomUUID();

  const project = {
    id: randomUUID(),
    workspaceId,
    name: 'Storefront',
    color: 0,
    isBillable: true,
    archivedAt: null,
  };
  const terms = { id: project.id, workspaceId, clientId: null, hourlyRate: null };
  const board = {
    id: boardId,
    workspaceId,
    projectId: project.id,
    name: 'Storefront',
    shelfDaysAhead: 7,
    doneColumnId: null,
    createdAt: now,
  };
  const member = {
    id: memberId(boardId, userId),
    boardId,
    userId,
    role: 'admin',
    displayName: 'Mara',
    email,
    joinedAt: now,
  };
  const column = { id: randomUUID(), boardId, name: 'To Do', position: 'a0', sortRule: 'manual' };
  const card = {
    id: randomUUID(),
    boardId,
    columnId: column.id,
    position: 'a0',
    title: 'Checkout',
    description: '',
    priority: 0,
    dueDate: null,
    tags: [],
    assigneeIds: [],
    deletedAt: null,
    createdAt: now,
  };

  const result = await person.push([
    creating('projects', project),
    creating('project_terms', terms),
    creating('boards', board),
    creating('members', member),
    creating('columns', column),
    creating('cards', card),
  ]);
  if (result.status !== 'accepted') throw new Error(result.reason);
  return { project, terms, board, member, column, card };
}
