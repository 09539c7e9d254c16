import { Change, earlierOf, InputError, type, type ChangeResult } from '@focus/domain';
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
      // A repeat locks the same scopes, so by now the first try has committed or failed.
      const firstResult = await findResult(tx.db, caller, change.id);
      if (firstResult) return firstResult;

      const context = { ...tx, ...caller, changedAt: earlierOf(change.at, tx.now) };
      for (const write of change.writes) await applyWrite(context, policies, write);
      for (const feature of features) await feature.afterChange?.(context, change);

      const result: ChangeResult = { id: change.id, status: 'accepted', versions: tx.versions };
      await insertResult(tx.db, caller, result).execute();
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
      await insertResult(services.db, caller, refusal)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      return (await findResult(services.db, caller, sent.id)) ?? refusal;
    }
  };
}

function insertResult(db: Db, { userId }: Caller, result: ChangeResult) {
  return db.insertInto('changes').values({ userId, id: result.id, result });
}

async function findResult(db: Db, { userId }: Caller, id: string) {
  const change = await db
    .selectFrom('changes')
    .select('result')
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
  return change?.result;
}
