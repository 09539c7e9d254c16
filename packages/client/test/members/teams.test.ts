import { anEmail } from '@focus/server/test/addresses';
import { describe, expect, test } from 'vitest';

import {
  answerInvitation,
  boardInvitations,
  boardMembers,
  cardById,
  deleteBoard,
  editCard,
  invite,
  leaveBoard,
  myRoleOn,
  receivedInvitations,
  removeMember,
  setMemberRole,
  withdrawInvitation,
} from '../../src/index.ts';
import { aBoardWithCard } from '../builders.ts';
import { accountOf, goOffline, rowsOf, syncAll } from '../test-device.ts';
import { worldForFile } from '../world-for-file.ts';
import { inviteAndAccept, inviteTo, userIdOf } from './builders.ts';

const { aDevice, aTeammate } = await worldForFile();

async function aBoard() {
  const mara = await aDevice();
  return { mara, ...(await aBoardWithCard(mara)) };
}

describe('an invitation', () => {
  async function anInvitation(role = 'member') {
    const [board, theo] = await Promise.all([aBoard(), aDevice({ name: 'theo' })]);
    const invitation = await inviteTo(board.mara, theo, { teamId: board.boardId, role });
    return { ...board, theo, invitation };
  }

  test('reaches a signed-in device live', async () => {
    const [{ mara, boardId }, theo] = await Promise.all([aBoard(), aDevice({ name: 'theo' })]);

    await invite(mara, { teamId: boardId, role: 'member', email: accountOf(theo).email });

    await expect
      .poll(() => theo.read(receivedInvitations()))
      .toMatchObject([{ teamName: 'Storefront', inviterName: 'Mara', teamSize: 1 }]);
  });

  test('waits for an address that has no account yet, however it was typed', async () => {
    const { mara, boardId } = await aBoard();
    const email = anEmail('theo');
    await invite(mara, { teamId: boardId, role: 'member', email: ` ${email.toUpperCase()} ` });

    const theo = await aDevice({ email });

    expect(await theo.read(receivedInvitations())).toMatchObject([{ teamName: 'Storefront' }]);
  });

  test('once accepted brings the board, with the role offered', async () => {
    const { theo, invitation, boardId } = await anInvitation('admin');

    await answerInvitation(theo, { id: invitation.id, isAccepted: true });

    expect(await theo.read(myRoleOn(boardId))).toBe('admin');
    expect(await rowsOf(theo, 'cards')).toMatchObject([{ title: 'Checkout flow' }]);
  });

  test('once declined is gone on both sides, and brings nothing', async () => {
    const { mara, theo, invitation, boardId } = await anInvitation();

    await answerInvitation(theo, { id: invitation.id, isAccepted: false });

    expect(await theo.read(receivedInvitations())).toEqual([]);
    expect(await rowsOf(theo, 'boards')).toEqual([]);
    await expect.poll(() => mara.read(boardInvitations(boardId))).toEqual([]);
  });

  test("leaves the invitee's device when it is withdrawn", async () => {
    const { mara, theo, invitation } = await anInvitation();

    await withdrawInvitation(mara, invitation);

    await expect.poll(() => theo.read(receivedInvitations())).toEqual([]);
  });

  test("leaves the invitee's device when its board is deleted", async () => {
    const { mara, theo, boardId } = await anInvitation();

    await deleteBoard(mara, boardId);

    await expect.poll(() => theo.read(receivedInvitations())).toEqual([]);
  });
});

describe('members', () => {
  async function aTeam(role = 'member') {
    const board = await aBoard();
    const theo = await aTeammate(board.mara, board.boardId, { role });
    const seatOf = (device) => ({ boardId: board.boardId, userId: userIdOf(device) });
    return { ...board, theo, seatOf };
  }

  async function reconnectTogether(...devices) {
    for (const device of devices) device.adapters.network.goOnline();
    await Promise.all(devices.map((device) => device.sync.now()));
    await syncAll(...devices);
  }

  const rolesOn = async (device, boardId) =>
    (await device.read(boardMembers(boardId))).map(({ role }) => role).sort();

  test('a board keeps an admin when two admins demote each other at once', async () => {
    const { mara, theo, boardId, seatOf } = await aTeam('admin');
    await Promise.all([goOffline(mara), goOffline(theo)]);
    await setMemberRole(mara, seatOf(theo), 'member');
    await setMemberRole(theo, seatOf(mara), 'member');

    await reconnectTogether(mara, theo);

    expect(await rolesOn(mara, boardId)).toEqual(['admin', 'member']);
    expect(await theo.read(boardMembers(boardId))).toEqual(await mara.read(boardMembers(boardId)));
  });

  test('a board keeps an admin when both admins leave at once', async () => {
    const { mara, theo, boardId } = await aTeam('admin');
    await Promise.all([goOffline(mara), goOffline(theo)]);
    await Promise.all([leaveBoard(mara, boardId), leaveBoard(theo, boardId)]);

    await reconnectTogether(mara, theo);

    expect([...(await rolesOn(mara, boardId)), ...(await rolesOn(theo, boardId))]).toEqual([
      'admin',
    ]);
  });

  test('the only admin is told at once that they cannot leave', async () => {
    const { mara, boardId } = await aBoard();

    await expect(leaveBoard(mara, boardId)).rejects.toThrow('A board needs an admin');
  });

  test("a removed member's device loses the board without being asked to sync", async () => {
    const { mara, theo, seatOf } = await aTeam();

    await removeMember(mara, seatOf(theo));

    await expect.poll(() => rowsOf(theo, 'cards')).toEqual([]);
  });

  test("a removed member is taken off the board's cards, and the others stay on", async () => {
    const { mara, theo, cardId, seatOf } = await aTeam();
    await editCard(mara, cardId, { assigneeIds: [userIdOf(theo), userIdOf(mara)] });

    await removeMember(mara, seatOf(theo));
    await mara.sync.now();

    expect((await mara.read(cardById(cardId))).assigneeIds).toEqual([userIdOf(mara)]);
  });

  test('a removed member can be invited again, and work on the board', async () => {
    const { mara, theo, boardId, cardId, seatOf } = await aTeam();
    await removeMember(mara, seatOf(theo));

    await inviteAndAccept(mara, theo, { teamId: boardId });
    await editCard(theo, cardId, { title: 'Back again' });
    await syncAll(theo, mara);

    expect(await rolesOn(mara, boardId)).toEqual(['admin', 'member']);
    expect((await mara.read(cardById(cardId))).title).toBe('Back again');
  });
});
