import { memberId } from '@focus/domain';
import { describe, expect, test } from 'vitest';

import { spendMailAllowance } from '../accounts/mail-allowance.ts';
import { anEmail } from '../addresses.ts';
import { anApiBoard, anApiPerson, creating, deleting, updating } from '../api-person.ts';
import { serverForFile } from '../server-for-file.ts';

const server = await serverForFile();

/** Mara has a board and a business. Theo has nothing to do with either, unless given a role. */
async function maraAndTheo(role?) {
  const [mara, theo] = await Promise.all([
    anApiPerson(server),
    anApiPerson(server, anEmail('theo')),
  ]);
  const rows = await anApiBoard(mara);

  const invite = (inviter, email, offered = 'member') =>
    inviter.call('/api/invitations/send', {
      teamId: offered === 'owner' ? mara.workspaceId : rows.board.id,
      role: offered,
      email,
    });

  if (role) {
    await invite(mara, theo.email, role);
    const [invitation] = await theo.rows('received_invitations');
    await accept(theo, invitation);
  }
  const theoSeat = { id: memberId(rows.board.id, theo.userId), boardId: rows.board.id };
  return { mara, theo, theoSeat, invite, ...rows };
}

const accept = (person, { id }) => person.call('/api/invitations/answer', { id, isAccepted: true });

const removeOwner = (remover, { userId }, workspaceId) =>
  remover.call('/api/owners/remove', { workspaceId, userId });

const deleteAccount = (person, lostBoards = []) =>
  person.call('/api/account/delete', {
    email: person.email,
    lostBoardIds: lostBoards.map(({ id }) => id),
  });

describe('invitations', () => {
  test('the invitee is mailed, and can reply to the inviter', async () => {
    const { mara, invite } = await maraAndTheo();
    const email = anEmail('ines');

    await invite(mara, email);

    await expect
      .poll(() => server.mailsTo(email))
      .toMatchObject([
        { subject: 'Mara invited you to the board “Storefront”', replyTo: { text: mara.email } },
      ]);
  });

  test("a line break in a board's name adds no mail header", async () => {
    const { mara, board, invite } = await maraAndTheo();
    const email = anEmail('ines');
    await mara.push([updating('boards', board, { name: 'Shop\r\nX-Extra: yes' })]);

    await invite(mara, email);

    await expect.poll(() => server.mailsTo(email)).toHaveLength(1);
    expect(server.mailsTo(email)[0].headers.has('x-extra')).toBe(false);
  });

  test('inviting an address again replaces its invitation', async () => {
    const { mara, theo, invite } = await maraAndTheo();

    await invite(mara, theo.email, 'member');
    await invite(mara, theo.email, 'admin');

    expect(await theo.rows('received_invitations')).toMatchObject([{ role: 'admin' }]);
  });

  test('someone on the board cannot be invited', async () => {
    const { mara, invite } = await maraAndTheo();

    expect((await invite(mara, mara.email)).body.message).toBe('That person has already joined.');
  });

  test("an invitation past the day's allowance is refused", async () => {
    const { mara, invite } = await maraAndTheo();
    await spendMailAllowance(server, { userId: mara.userId, kind: 'invitation', count: 100 });

    expect((await invite(mara, anEmail())).status).toBe(429);
  });

  test.each([
    ['member', 'member'],
    ['admin', 'owner'],
  ])("a board's %s cannot invite a new %s", async (role, offered) => {
    const { theo, invite } = await maraAndTheo(role);

    expect((await invite(theo, anEmail(), offered)).status).toBe(403);
  });

  test('a member cannot withdraw an invitation', async () => {
    const { mara, theo, invite } = await maraAndTheo('member');
    await invite(mara, anEmail());
    const [invitation] = await theo.rows('board_invitations');

    expect((await theo.call('/api/invitations/withdraw', invitation)).status).toBe(403);
  });

  test("nobody can accept another's invitation", async () => {
    const { mara, theo, invite } = await maraAndTheo();
    const ines = await anApiPerson(server, anEmail('ines'));
    await invite(mara, ines.email);
    const [invitation] = await ines.rows('received_invitations');

    expect((await accept(theo, invitation)).status).toBe(404);
  });

  test('a withdrawn invitation cannot be accepted', async () => {
    const { mara, theo, invite } = await maraAndTheo();
    await invite(mara, theo.email);
    const [invitation] = await theo.rows('received_invitations');

    await mara.call('/api/invitations/withdraw', invitation);

    expect((await accept(theo, invitation)).body.message).toBe(
      'That invitation is no longer open.',
    );
  });

  test("deleting a workspace's only owner takes back anyone's invitations to it", async () => {
    const { mara, theo, invite } = await maraAndTheo('admin');
    const ines = await anApiPerson(server, anEmail('ines'));
    await invite(theo, ines.email);
    await invite(mara, ines.email, 'owner');

    await deleteAccount(mara, await mara.rows('boards'));

    expect(await ines.rows('received_invitations')).toEqual([]);
  });

  test("deleting the invitee's account takes their address off the board", async () => {
    const { mara, theo, invite } = await maraAndTheo();
    await invite(mara, theo.email);

    await deleteAccount(theo);

    expect(await mara.rows('board_invitations')).toEqual([]);
  });

  test("a removed admin's invitations go with them, and others' stay", async () => {
    const { mara, theo, theoSeat, invite } = await maraAndTheo('admin');
    await invite(theo, anEmail());
    await invite(mara, anEmail());

    await mara.push([deleting('members', theoSeat)]);

    expect(await mara.rows('board_invitations')).toMatchObject([{ invitedBy: mara.userId }]);
  });

  test("a demoted admin's invitations go too", async () => {
    const { mara, theo, theoSeat, invite } = await maraAndTheo('admin');
    await invite(theo, anEmail(), 'admin');

    await mara.push([updating('members', theoSeat, { role: 'member' })]);

    expect(await mara.rows('board_invitations')).toEqual([]);
  });

  test("a removed owner's invitations go with them, and others' stay", async () => {
    const { mara, theo, invite } = await maraAndTheo('owner');
    await invite(theo, anEmail(), 'owner');
    await invite(mara, anEmail(), 'owner');

    await removeOwner(mara, theo, mara.workspaceId);

    expect(await mara.rows('owner_invitations')).toMatchObject([{ invitedBy: mara.userId }]);
  });
});

describe('roles', () => {
  test('a member cannot make themselves an admin', async () => {
    const { theo, theoSeat } = await maraAndTheo('member');

    const result = await theo.push([updating('members', theoSeat, { role: 'admin' })]);

    expect(result.reason).toBe('Only a board admin can do that.');
  });

  test('nobody joins a board without an invitation', async () => {
    const { theo, theoSeat, member } = await maraAndTheo();

    const result = await theo.push([
      creating('members', { ...member, ...theoSeat, userId: theo.userId }),
    ]);

    expect(result.reason).toBe('People join a board by invitation.');
  });

  test("a board's admin cannot remove an owner", async () => {
    const { mara, theo } = await maraAndTheo('admin');

    const reply = await removeOwner(theo, mara, mara.workspaceId);

    expect(reply.body.message).toBe('Only an owner of the business can do that.');
  });

  test("copies of invoices no longer go to a removed founder's address", async () => {
    const { mara, theo } = await maraAndTheo('owner');

    await removeOwner(theo, mara, mara.workspaceId);

    const workspace = (await theo.rows('workspaces')).find(({ id }) => id === mara.workspaceId);
    expect(workspace.email).toBeNull();
  });

  test('a removed owner can be taken off a board that only they were on', async () => {
    const { mara, theo, member: maraSeat } = await maraAndTheo('owner');
    await removeOwner(theo, mara, mara.workspaceId);

    await theo.push([deleting('members', maraSeat)]);

    expect(await mara.rows('boards')).toEqual([]);
  });

  test('a workspace keeps an owner when both leave at once', async () => {
    const { mara, theo } = await maraAndTheo('owner');

    const replies = await Promise.all(
      [mara, theo].map((owner) => removeOwner(owner, owner, mara.workspaceId)),
    );

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 403]);
  });
});
