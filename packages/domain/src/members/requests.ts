import { TypedEmail } from '../accounts/sign-in.ts';
import { Id, type } from '../fields.ts';
import { Invitation } from './records.ts';

export const InvitationRequest = Invitation.pick('teamId', 'role').and({ email: TypedEmail });
export type InvitationRequest = typeof InvitationRequest.infer;

export const InvitationAnswer = type({ id: Id, isAccepted: 'boolean' });
export type InvitationAnswer = typeof InvitationAnswer.infer;

/** Enough to find an invitation, and the team to lock first. */
export const InvitationKey = Invitation.pick('id', 'teamId', 'role');
export type InvitationKey = typeof InvitationKey.infer;

export const OwnerRemoval = type({ workspaceId: Id, userId: Id });
export type OwnerRemoval = typeof OwnerRemoval.infer;
