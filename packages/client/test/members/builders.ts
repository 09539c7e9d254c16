import { answerInvitation, invite, ownedWorkspaces, receivedInvitations } from '../../src/index.ts';
import { accountOf } from '../test-device.ts';

export const userIdOf = (device) => accountOf(device).userId;

/** Resolves to the invitation as it has arrived on the invitee's device. */
export async function inviteTo(inviter, invitee, { teamId, role = 'member' }) {
  await invite(inviter, { teamId, role, email: accountOf(invitee).email });
  await invitee.sync.now();
  return (await invitee.read(receivedInvitations())).find((one) => one.teamId === teamId);
}

export async function inviteAndAccept(inviter, invitee, team) {
  const { id } = await inviteTo(inviter, invitee, team);
  await answerInvitation(invitee, { id, isAccepted: true });
  await inviter.sync.now();
}

/** Makes the partner a second owner of the founder's workspace, and resolves to its id. */
export async function shareWorkspace(founder, partner) {
  const [workspace] = await founder.read(ownedWorkspaces());
  await inviteAndAccept(founder, partner, { teamId: workspace.id, role: 'owner' });
  return workspace.id;
}
