import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { anApiPerson, creating, post } from '../api-person.ts';
import { serverForFile } from '../server-for-file.ts';

const server = await serverForFile();

const NAMES = { project: 'Catalogue', client: '' };
const PROJECT = { ...NAMES, isBillable: true, currency: null, rate: null, clientRate: null };
const ENTRY = {
  ...NAMES,
  task: 'Layout',
  note: '',
  person: 'Theo Brandt',
  email: '',
  isMine: false,
  day: '2027-03-01',
  clockSec: 0,
  start: '2027-03-01T00:00:00.000Z',
  durationSec: 60,
  isBillable: true,
  isBilledElsewhere: false,
  repeat: 0,
};
const COLUMN = { sourceId: 'list', name: 'Ideas', position: 'a0', isDone: true };
const BODIES = {
  entries: { ownCurrency: 'EUR', projects: [PROJECT], entries: [ENTRY] },
  cards: { board: { sourceId: 'board', name: 'Launch', columns: [COLUMN] }, cards: [] },
  finish: {},
  undo: {},
};

const fileIn = ({ workspaceId }) => ({
  workspaceId,
  source: 'toggl',
  fileName: 'a.csv',
  totalCount: 1,
});

async function anImporter() {
  const person = await anApiPerson(server);
  const { importId } = (await person.call('/api/imports/start', fileIn(person))).body;
  const send = (name, changes = {}) =>
    person.call(`/api/imports/${name}`, { importId, ...BODIES[name], ...changes });
  return { ...person, importId, send };
}

test('an import cannot be started without signing in', async () => {
  const reply = await post(server, '/api/imports/start', fileIn({ workspaceId: randomUUID() }));

  expect(reply.status).toBe(401);
});

test('an import cannot be started in someone else’s workspace', async () => {
  const [owner, stranger] = [await anApiPerson(server), await anApiPerson(server)];

  expect((await stranger.call('/api/imports/start', fileIn(owner))).status).toBe(403);
});

test.each(Object.keys(BODIES))('%s is refused for someone else’s import', async (name) => {
  const [{ importId }, stranger] = [await anImporter(), await anImporter()];

  expect((await stranger.send(name, { importId })).status).toBe(403);
});

test('an entry that another workspace has imported is still new', async () => {
  const [first, second] = [await anImporter(), await anImporter()];
  await first.send('entries');

  expect((await second.send('entries')).body.addedCount).toBe(1);
});

test('an entry sent twice in one chunk is added once', async () => {
  const reply = await (await anImporter()).send('entries', { entries: [ENTRY, ENTRY] });

  expect(reply.body.addedCount).toBe(1);
});

test('one chunk sent twice at once is added once', async () => {
  const importer = await anImporter();

  await Promise.all([importer.send('entries'), importer.send('entries')]);

  expect(await importer.rows('sessions')).toHaveLength(1);
});

test.each([
  ['an entry whose project is missing', { projects: [] }],
  ['an entry with no length', { entries: [{ ...ENTRY, durationSec: 0 }] }],
  ['text that cannot be stored', { entries: [{ ...ENTRY, person: 'Theo\0' }] }],
  ['more than 500 entries', { entries: Array(501).fill(ENTRY) }],
])('a chunk with %s is refused', async (_fault, changes) => {
  expect((await (await anImporter()).send('entries', changes)).status).toBe(400);
});

test('a chunk for an import that has been undone is refused', async () => {
  const importer = await anImporter();
  await importer.send('undo');

  expect((await importer.send('entries')).status).toBe(404);
});

test('a device cannot write an import’s record itself', async () => {
  const importer = await anImporter();
  const [record] = await importer.rows('imports');

  const result = await importer.push([creating('imports', { ...record, id: randomUUID() })]);

  expect(result.status).toBe('refused');
});

test('a board with the same list twice is refused', async () => {
  const board = { ...BODIES.cards.board, columns: [COLUMN, COLUMN] };

  const reply = await (await anImporter()).send('cards', { board });

  expect(reply.body.message).toBe('Two lists have the same id.');
});

test('undoing a board takes back the invitations to it', async () => {
  const [importer, theo] = [await anImporter(), await anApiPerson(server)];
  const { boardId: teamId } = (await importer.send('cards')).body;
  await importer.call('/api/invitations/send', { teamId, role: 'member', email: theo.email });

  await importer.send('undo');

  expect(await theo.rows('received_invitations')).toEqual([]);
});
