import { Email, Id, Instant, Name, type } from '../fields.ts';
import { derivedId } from '../sync/derived-id.ts';
import { syncedTable } from '../sync/synced-table.ts';

export const Member = type({
  id: Id,
  boardId: Id,
  userId: Id,
  role: "'admin' | 'member'",
  displayName: Name,
  email: Email,
  joinedAt: Instant,
});
export type Member = typeof Member.infer;

export const memberId = (boardId: string, userId: string) => derivedId('member', boardId, userId);

/** An open invitation to a team: to be a board's member or admin, or a workspace's owner. */
export const Invitation = type({
  id: Id,
  /** The workspace's id for the role of owner, and otherwise the board's. */
  teamId: Id,
  role: "'owner' | 'admin' | 'member'",
  email: Email,
  invitedBy: Id,
  invitedAt: Instant,
  /** Why its email failed for good. The invitation works without the email. */
  mailFailure: 'string | null',
});
export type Invitation = typeof Invitation.infer;

/** The invitee's copy, with the same id. They cannot read the team yet, so it describes the team. */
export const ReceivedInvitation = Invitation.pick('id', 'teamId', 'role', 'invitedAt').and({
  userId: Id,
  teamName: 'string',
  teamSize: 'number.integer',
  inviterName: Name,
});
export type ReceivedInvitation = typeof ReceivedInvitation.infer;

export const memberTables = {
  members: syncedTable(Member, { scope: ['board', 'boardId'] }),
  board_invitations: syncedTable(Invitation, { scope: ['board', 'teamId'] }),
  owner_invitations: syncedTable(Invitation, { scope: ['billing', 'teamId'] }),
  received_invitations: syncedTable(ReceivedInvitation, { scope: ['user', 'userId'] }),
};
