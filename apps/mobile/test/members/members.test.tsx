import { boardMembers, myRoleOn, receivedInvitations, removeMember } from '@focus/client';
import { aBoardWithCard } from '@focus/client/test/builders';
import { inviteAndAccept, inviteTo, userIdOf } from '@focus/client/test/members/builders';
import { goOffline } from '@focus/client/test/test-device';
import { anEmail } from '@focus/server/test/addresses';
import { screen, waitFor } from '@testing-library/react-native';

import { aSignedInApp, show } from '../test-app';
import { fillIn, press } from '../user';
import { world } from '../world';

async function anAdmin() {
  const app = await aSignedInApp();
  const { boardId } = await aBoardWithCard(app.device);
  return { device: app.device, boardId, showMembers: () => show(app, `/board/${boardId}/members`) };
}

async function sendInvite(email: string) {
  await press('Invite by email');
  await fillIn('Their email', email);
  await press('Send invite');
}

describe('an admin', () => {
  test('invites by email, and sees the open invitation', async () => {
    const email = anEmail('theo');
    await (await anAdmin()).showMembers();

    await sendInvite(email);

    expect(await screen.findByRole('button', { name: new RegExp(`^${email}`) })).toHaveTextContent(
      /Member · invited 11 Mar/,
    );
  });

  test('sees why an invitation’s email failed', async () => {
    await (await anAdmin()).showMembers();
    await world.server.refuseMail(550, 'No such user');

    await sendInvite(anEmail());

    expect(await screen.findByText(/not delivered.+550 No such user/)).toBeVisible();
  });

  test('is told of a malformed address, which stays as typed', async () => {
    await (await anAdmin()).showMembers();

    await sendInvite('theo@');

    expect(await screen.findByText(/Enter an email address/)).toBeVisible();
    expect(screen.getByLabelText('Their email')).toHaveDisplayValue('theo@');
  });

  test('is told offline that inviting needs the server', async () => {
    const { device, showMembers } = await anAdmin();
    await goOffline(device);
    await showMembers();

    await sendInvite(anEmail());

    expect(await screen.findByText(/This needs a connection to the server/)).toBeVisible();
  });

  test('withdraws an invitation', async () => {
    const { device, boardId, showMembers } = await anAdmin();
    const theo = await world.aDevice({ name: 'theo' });
    await inviteTo(device, theo, { teamId: boardId });
    await showMembers();

    await press(/^theo@/);
    await press('Withdraw invite');

    await waitFor(async () => expect(await theo.read(receivedInvitations())).toEqual([]));
  });

  test('makes a member an admin', async () => {
    const { device, boardId, showMembers } = await anAdmin();
    const theo = await world.aTeammate(device, boardId);
    await showMembers();

    await press(/Theo/);
    await press('Admin', 'radio');

    await waitFor(async () => expect(await theo.read(myRoleOn(boardId))).toBe('admin'));
  });

  test('removes a member after being asked', async () => {
    const { device, boardId, showMembers } = await anAdmin();
    const theo = await world.aTeammate(device, boardId);
    await showMembers();

    await press(/Theo/);
    await press('Remove from board');
    await press('Remove');

    await waitFor(async () => expect(await theo.read(myRoleOn(boardId))).toBeNull());
  });
});

describe('a member', () => {
  async function aMemberOnScreen() {
    const [app, admin] = await Promise.all([
      aSignedInApp({ email: anEmail('theo') }),
      world.aDevice(),
    ]);
    const { boardId } = await aBoardWithCard(admin);
    await inviteAndAccept(admin, app.device, { teamId: boardId });
    await show(app, `/board/${boardId}/members`);
    await screen.findByText('Theo (you)');
    return { admin, boardId, userId: userIdOf(app.device) };
  }

  test('can neither invite nor change a role', async () => {
    await aMemberOnScreen();

    expect(screen.queryByRole('button', { name: /Invite by email|Mara|Theo/ })).toBeNull();
  });

  test('leaves, and lands on Boards without the board', async () => {
    const { admin, boardId } = await aMemberOnScreen();

    await press('Leave board');
    await press('Leave');

    expect(await screen.findByRole('heading', { name: 'Start with a board' })).toBeVisible();
    await waitFor(async () => expect(await admin.read(boardMembers(boardId))).toHaveLength(1));
  });

  test('who is removed while looking is told so', async () => {
    const { admin, ...seat } = await aMemberOnScreen();

    await removeMember(admin, seat);

    expect(await screen.findByText('You are not on this board')).toBeVisible();
  });
});

test('accepting an invite on Boards puts the board in the list', async () => {
  const [app, jun] = await Promise.all([aSignedInApp(), world.aDevice({ name: 'jun' })]);
  const { boardId } = await aBoardWithCard(jun, { name: 'Spring catalogue' });
  await inviteTo(jun, app.device, { teamId: boardId });
  await show(app);
  await screen.findByText('Jun invited you · 1 member');

  await press('Accept invite to Spring catalogue');

  expect(await screen.findByRole('button', { name: /Spring catalogue.*2 members/ })).toBeVisible();
});
