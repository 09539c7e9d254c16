import { anEmail } from '@focus/server/test/addresses';
import { minutes, TEST_START } from '@focus/server/test/test-clock';
import { describe, expect, test } from 'vitest';

import {
  addEntry,
  answerInvitation,
  deleteAccount,
  fetchLostBoards,
  invite,
  leaveBoard,
  receivedInvitations,
  setMemberRole,
  startFocus,
} from '../../src/index.ts';
import { aBoardWithCard } from '../builders.ts';
import { accountOf, rowsOf, syncAll } from '../test-device.ts';
import { worldForFile } from '../world-for-file.ts';

const world = await worldForFile();
const { db, pool, files } = world.server.services;

async function deleteAccountOf(device) {
  const lostBoardIds = (await fetchLostBoards(device)).map(({ id }) => id);
  await deleteAccount(device, { email: accountOf(device).email, lostBoardIds });
}

/** Searches every column of every table, the job queue's included. */
async function tablesHolding(...texts: string[]) {
  const holding = [];
  for (const { schema, name } of await db.introspection.getTables()) {
    const search = `select from ${schema}."${name}" as found where found::text ~ any($1)`;
    if ((await pool.query(search, [texts])).rowCount > 0) holding.push(name);
  }
  return holding;
}

/** Mara's board. Theo is on it, and each has an hour recorded and a timer running. */
async function aTeamAtWork(role = 'member') {
  const { mara, theo, ...board } = await world.aTeam(role);

  for (const device of [mara, theo]) {
    await addEntry(device, {
      projectId: board.projectId,
      task: 'Review',
      start: TEST_START,
      durationSec: 3600,
    });
    await startFocus(device, board.cardId);
  }
  await syncAll(mara, theo);
  return { mara, theo, ...board };
}

describe("when a business's only owner deletes their account", () => {
  test('they are first told of the boards that others would lose', async () => {
    const { mara } = await aTeamAtWork();
    await aBoardWithCard(mara, { name: 'Private' });
    await mara.sync.now();

    expect(await fetchLostBoards(mara)).toMatchObject([
      { name: 'Storefront', otherMemberCount: 1 },
    ]);
  });

  test('it is refused if they were not shown one of those boards', async () => {
    const { mara } = await aTeamAtWork();

    const deletion = deleteAccount(mara, { email: accountOf(mara).email, lostBoardIds: [] });

    await expect(deletion).rejects.toThrow('Check the list again');
  });

  test('it is refused with another address', async () => {
    const deletion = deleteAccount(await world.aDevice(), { email: anEmail(), lostBoardIds: [] });

    await expect(deletion).rejects.toThrow('not this account’s email address');
  });

  test('no row or job of theirs is left', async () => {
    const { mara, theo, boardId, projectId } = await aTeamAtWork();
    const { userId, email, deviceId } = accountOf(mara);
    await invite(mara, { teamId: boardId, role: 'member', email: anEmail() });
    await deleteAccountOf(theo);

    await deleteAccountOf(mara);

    expect(await tablesHolding(userId, email, deviceId, boardId, projectId)).toEqual([]);
  });

  test('their files go', async () => {
    const mara = await world.aDevice();
    const key = `${(await aBoardWithCard(mara)).workspaceId}/invoices/first.pdf`;
    await files.write(key, Buffer.from('%PDF'));

    await deleteAccountOf(mara);

    await expect.poll(() => files.read(key).catch(({ code }) => code)).toBe('ENOENT');
  });

  test("the board leaves its other members' devices", async () => {
    const { mara, theo } = await aTeamAtWork();

    await deleteAccountOf(mara);

    await expect.poll(() => rowsOf(theo, 'cards')).toEqual([]);
  });
});

describe('when a member deletes their account', () => {
  test('their time stays, under "Former member"', async () => {
    const { mara, theo } = await aTeamAtWork();
    const { userId } = accountOf(theo);

    await deleteAccountOf(theo);

    await mara.sync.now();
    const theirs = async (table) =>
      (await rowsOf(mara, table)).filter((row) => row.userId === userId);
    expect(await theirs('sessions')).toMatchObject([{ durationSec: 3600 }]);
    expect(await theirs('people')).toMatchObject([{ displayName: 'Former member' }]);
  });

  test('a timer that they left running is recorded up to then', async () => {
    const { mara, theo } = await aTeamAtWork();
    await world.advance(minutes(10));

    await deleteAccountOf(theo);

    await mara.sync.now();
    expect(await rowsOf(mara, 'sessions')).toContainEqual(
      expect.objectContaining({ durationSec: 600, isBillable: true }),
    );
  });

  test('nothing else of theirs stays', async () => {
    const { theo } = await aTeamAtWork();
    const { userId, email } = accountOf(theo);

    await deleteAccountOf(theo);

    expect(await tablesHolding(email)).toEqual([]);
    expect(await tablesHolding(userId)).toEqual(['people', 'scope_readers', 'scopes', 'sessions']);
  });

  test("their seat and their timer leave the others' devices", async () => {
    const { mara, theo } = await aTeamAtWork();

    await deleteAccountOf(theo);

    await mara.sync.now();
    const onlyMara = [{ userId: accountOf(mara).userId }];
    expect(await rowsOf(mara, 'members')).toMatchObject(onlyMara);
    expect(await rowsOf(mara, 'timings')).toMatchObject(onlyMara);
  });

  test.each([
    ['has left it', (mara, seat) => leaveBoard(mara, seat.boardId)],
    ['is a plain member', (mara, seat) => setMemberRole(mara, seat, 'member')],
  ])('a board that loses its last admin passes to the owner, who %s', async (_case, stepDown) => {
    const { mara, theo, boardId } = await aTeamAtWork('admin');
    const { userId } = accountOf(mara);
    await stepDown(mara, { boardId, userId });
    await mara.sync.now();

    await deleteAccountOf(theo);

    await mara.sync.now();
    expect(await rowsOf(mara, 'members')).toMatchObject([{ userId, role: 'admin' }]);
  });
});

test("a business with another owner stays, without its founder's address", async () => {
  const { mara, theo, workspaceId } = await aTeamAtWork();
  const { email } = accountOf(mara);
  await invite(mara, { teamId: workspaceId, role: 'owner', email: accountOf(theo).email });
  await theo.sync.now();
  const [{ id }] = await theo.read(receivedInvitations());
  await answerInvitation(theo, { id, isAccepted: true });

  await deleteAccountOf(mara);

  await theo.sync.now();
  expect(await rowsOf(theo, 'boards')).toMatchObject([{ name: 'Storefront' }]);
  expect(await tablesHolding(email)).toEqual([]);
});
