import type { InvitationAnswer, InvitationKey, InvitationRequest } from '@focus/domain';

import type { Device } from '../device.ts';
import { query } from '../store/query.ts';
import { sendCommand } from '../sync/send-command.ts';

export const receivedInvitations = () =>
  query({
    key: ['receivedInvitations'],
    watch: { received_invitations: true },
    read: ({ db }) =>
      db.selectFrom('received_invitations').selectAll().orderBy('invitedAt', 'desc').execute(),
  });

const openInvitations = (table: 'board_invitations' | 'owner_invitations', teamId: string) =>
  query({
    key: ['openInvitations', table, teamId],
    watch: { [table]: true },
    read: ({ db }) =>
      db.selectFrom(table).selectAll().where('teamId', '=', teamId).orderBy('email').execute(),
  });

export const boardInvitations = (boardId: string) => openInvitations('board_invitations', boardId);

export const ownerInvitations = (workspaceId: string) =>
  openInvitations('owner_invitations', workspaceId);

/** Inviting an address again replaces its invitation, and mails it again. */
export function invite(device: Device, { teamId, role, email }: InvitationRequest) {
  return sendCommand(device, '/api/invitations/send', { teamId, role, email });
}

export function answerInvitation(device: Device, answer: InvitationAnswer) {
  return sendCommand(device, '/api/invitations/answer', answer);
}

export function withdrawInvitation(device: Device, { id, teamId, role }: InvitationKey) {
  return sendCommand(device, '/api/invitations/withdraw', { id, teamId, role });
}
