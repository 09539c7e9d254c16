import type { Invitation, User } from '@focus/domain';
import { sql } from 'kysely';

import type { Db } from '../db/connect.ts';
import { findRow, insertRows } from '../sync/rows.ts';
import type { SyncTransaction } from '../sync/transaction.ts';
import { INVITATION_TABLES } from './tables.ts';
import { teamOf } from './teams.ts';

/** Inviting an address and its first sign-in take turns, so that one of them sees the other. */
export async function lockInvitationsTo(tx: SyncTransaction, email: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('invitations'), hashtext(${email}))`.execute(
    tx.db,
  );
}

/** Hands a new account the invitations that were waiting for its address. */
export async function deliverWaitingInvitations(
  tx: SyncTransaction,
  user: Pick<User, 'id' | 'email'>,
): Promise<void> {
  await lockInvitationsTo(tx, user.email);

  for (const table of INVITATION_TABLES) {
    const waiting = await tx.db
      .selectFrom(table)
      .selectAll()
      .where('email', '=', user.email)
      .execute();
    await tx.lock(waiting.map((invitation) => teamOf(invitation).scope));

    for (const invitation of waiting) {
      // It can be withdrawn while this waits for the lock.
      if (await findRow(tx.db, table, invitation.id))
        await deliverInvitation(tx, invitation, user.id);
    }
  }
}

export async function deliverInvitation(
  tx: SyncTransaction,
  invitation: Invitation,
  userId: string,
): Promise<void> {
  const { id, teamId, role, invitedAt } = invitation;
  const team = await teamOf(invitation).describe(tx.db);
  const inviter = await inviterOf(tx.db, invitation);

  await insertRows(tx, 'received_invitations', [
    {
      id,
      teamId,
      role,
      invitedAt,
      userId,
      teamName: team.name,
      teamSize: team.emails.length,
      inviterName: inviter.displayName,
    },
  ]);
}

export function inviterOf(db: Db, { invitedBy }: Invitation) {
  return db
    .selectFrom('users')
    .select(['displayName', 'email'])
    .where('id', '=', invitedBy)
    .executeTakeFirstOrThrow();
}
