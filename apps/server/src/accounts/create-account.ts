import { randomUUID } from 'node:crypto';

import {
  DEFAULT_HEALTH_GOALS,
  DEFAULT_TIMER_SETTINGS,
  MAX_NAME_LENGTH,
  type User,
} from '@focus/domain';
import { sql } from 'kysely';

import { createWorkspace } from '../billing/create-workspace.ts';
import type { Db } from '../db/connect.ts';
import { deliverWaitingInvitations } from '../members/deliver-invitations.ts';
import type { Services } from '../services.ts';
import { insertRows } from '../sync/rows.ts';
import { transact } from '../sync/transaction.ts';

export function findAccount(db: Db, email: string): Promise<User | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Call this only for an address whose owner has just proved it. */
export function findOrCreateAccount(
  services: Services,
  email: string,
  timeZone: string,
): Promise<User> {
  return transact(services, [], async (tx) => {
    await sql`select pg_advisory_xact_lock(hashtext(${email}))`.execute(tx.db);
    const known = await findAccount(tx.db, email);
    if (known) return known;

    const user = {
      id: randomUUID(),
      email,
      displayName: nameFrom(email),
      timeZone,
      createdAt: tx.now,
    };
    await insertRows(tx, 'users', [user]);
    await insertRows(tx, 'timer_settings', [{ id: user.id, ...DEFAULT_TIMER_SETTINGS }]);
    await insertRows(tx, 'health_goals', [{ id: user.id, ...DEFAULT_HEALTH_GOALS }]);
    await createWorkspace(tx, user);
    await deliverWaitingInvitations(tx, user);
    return user;
  });
}

/** A first guess that the person can change: mara.quill+work@… becomes Mara Quill. */
function nameFrom(email: string): string {
  const words = email.replace(/[+@].*/, '').match(/[a-z\d']+/g) ?? [email];
  return words
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ')
    .slice(0, MAX_NAME_LENGTH);
}
