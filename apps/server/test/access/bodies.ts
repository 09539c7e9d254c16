import { createTestAuthenticator } from '../accounts/test-authenticator.ts';
import { anEmail, latestCode } from '../addresses.ts';
import { A_PHONE } from '../api-person.ts';
import { AN_EMAIL, mustCall, requestToIssue } from './furnish.ts';

/** A sound body for each route that takes one. */
export async function routeBodies(server, business) {
  return {
    'POST /api/sync/push': { epoch: null, changes: [] },
    'POST /api/sync/pull': { epoch: null, cursors: {} },
    'POST /api/push/token': { token: 'ExpoPushToken[phone]', platform: 'ios' },
    ...(await accountBodies(server, business.people.member)),
    ...teamBodies(business),
    'POST /api/drafts/:id/issue': requestToIssue(business.rows),
    'POST /api/invoices/:id/send': { sequence: 2, email: AN_EMAIL },
    ...importBodies(business.rows.imports),
  };
}

async function accountBodies(server, member) {
  const { email, deviceId } = member;
  const aPasskey = async (authenticator) =>
    authenticator.create(await mustCall(member, '/api/account/passkeys/options'));

  const authenticator = createTestAuthenticator();
  const passkey = await aPasskey(authenticator);
  await mustCall(member, '/api/account/passkeys', passkey);
  const proof = await authenticator.prove(await mustCall(member, '/api/auth/passkey/options'));
  await mustCall(member, '/api/auth/code', { email });

  return {
    'POST /api/auth/code': { email },
    'POST /api/auth/sign-in': { email, code: await latestCode(server, email), device: A_PHONE },
    'POST /api/auth/passkey': { passkey: proof, device: A_PHONE },
    'POST /api/account/devices/sign-out': { deviceId },
    'POST /api/account/passkeys': await aPasskey(createTestAuthenticator()),
    'POST /api/account/passkeys/remove': { passkeyId: passkey.id },
    'POST /api/account/delete': { email, lostBoardIds: [] },
  };
}

function teamBodies({ rows, theirs }) {
  const keyOf = ({ id, teamId, role }) => ({ id, teamId, role });
  const another = ({ teamId, role }) => ({ teamId, role, email: anEmail() });
  const { workspaceId, userId } = rows.owners;

  return {
    'POST /api/invitations/send, a member': another(rows.board_invitations),
    'POST /api/invitations/send, an owner': another(rows.owner_invitations),
    'POST /api/invitations/withdraw, a member': keyOf(rows.board_invitations),
    'POST /api/invitations/withdraw, an owner': keyOf(rows.owner_invitations),
    'POST /api/invitations/withdraw, through another board': {
      ...keyOf(rows.board_invitations),
      teamId: theirs.boards.id,
    },
    'POST /api/invitations/answer': { id: rows.received_invitations.id, isAccepted: true },
    'POST /api/owners/remove': { workspaceId, userId },
    'POST /api/owners/remove, through another business': {
      workspaceId: theirs.workspaces.id,
      userId,
    },
  };
}

function importBodies({ id: importId, workspaceId }) {
  const names = { project: 'Catalogue', client: 'Paper Otter' };
  const project = { ...names, isBillable: true, currency: 'USD', rate: '80', clientRate: '70' };
  const entry = {
    ...names,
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
  const column = { sourceId: 'list', name: 'Ideas', position: 'a0', isDone: true };
  const card = {
    sourceId: 'card',
    columnSourceId: 'list',
    title: 'Logo',
    description: '',
    position: 'a0',
    dueDate: '2027-03-12',
    tags: ['print'],
    subtasks: [{ title: 'Sketch', isDone: false }],
  };

  return {
    'POST /api/imports/start': { workspaceId, source: 'toggl', fileName: 'b.csv', totalCount: 1 },
    'POST /api/imports/entries': {
      importId,
      ownCurrency: 'EUR',
      projects: [project],
      entries: [entry],
    },
    'POST /api/imports/cards': {
      importId,
      board: { sourceId: 'board', name: 'Launch', columns: [column] },
      cards: [card],
    },
    'POST /api/imports/finish': { importId },
    'POST /api/imports/undo': { importId },
  };
}
