import { Change, earlierOf, InputError, type, type ChangeResult } from '@focus/domain';
import { sql } from 'kysely';
import pg from 'pg';

import type { Caller } from '../accounts/authenticate.ts';
import type { Db } from '../db/connect.ts';
import type { Feature } from '../feature.ts';
import { invalid, Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { applyWrite } from './apply-write.ts';
import type { Policies } from './policy.ts';
import { transact } from './transaction.ts';

/** PostgreSQL's classes of errors in the data itself, which no second try would cure. */
const BAD_DATA = /^2[23]/;

/** Returns a function that applies a change whole or refuses it whole, exactly once. */
export function createChangeApplier(services: Services, features: Feature[]) {
  const policies = features.reduce<Policies>((all, one) => ({ ...all, ...one.policies }), {});

  async function accept(caller: Caller, sent: unknown): Promise<ChangeResult> {
    const change = Change(sent);
    if (change instanceof type.errors) throw invalid('The server could not read this change.');

    const scopes = change.writes.map((write) => write.scope);
    return transact(services, scopes, async (tx) => {
      const context = { ...tx, ...caller, changedAt: earlierOf(change.at, tx.now) };
      for (const write of change.writes) await applyWrite(context, policies, write);
      for (const feature of features) await feature.afterChange?.(context, change);

      const result: ChangeResult = { id: change.id, status: 'accepted', versions: tx.versions };
      // Repeats are rare, so they are found last and rolled back, which spares the rest a query.
      if (!(await recordResult(tx.db, caller, result))) throw invalid('This change is a repeat.');
      return result;
    });
  }

  /** Anything else is a passing fault: the request fails, and the device sends the change again. */
  function reasonToRefuse(error: unknown): string | undefined {
    if (error instanceof Refusal || error instanceof InputError) return error.message;
    if (error instanceof pg.DatabaseError && BAD_DATA.test(error.code ?? '')) {
      services.logger.warn({ code: error.code, constraint: error.constraint }, 'Refused a change');
      return 'It conflicts with what is already saved.';
    }
    return undefined;
  }

  return async (caller: Caller, sent: { id: string }): Promise<ChangeResult> => {
    try {
      return await accept(caller, sent);
    } catch (error) {
      const reason = reasonToRefuse(error);
      if (reason === undefined) throw error;

      const refusal: ChangeResult = { id: sent.id, status: 'refused', reason };
      const isFirst = await recordResult(services.db, caller, refusal);
      return isFirst ? refusal : firstResult(services.db, caller, sent.id);
    }
  };
}

/** False if the change has been answered before. */
async function recordResult(db: Db, { userId }: Caller, result: ChangeResult): Promise<boolean> {
  const { numAffectedRows } = await sql`
    insert into changes ("userId", id, result) values (${userId}, ${result.id}, ${result})
    on conflict do nothing
  `.execute(db);
  return numAffectedRows === 1n;
}

async function firstResult(db: Db, { userId }: Caller, id: string): Promise<ChangeResult> {
  const { result } = await db
    .selectFrom('changes')
    .select('result')
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return result;
}
