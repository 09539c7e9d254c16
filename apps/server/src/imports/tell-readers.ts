import type { Scope } from '@focus/domain';

import type { SyncTransaction } from '../sync/transaction.ts';

/** Call it before a scope loses all its readers: no page can tell their devices afterwards. */
export async function tellReadersOf(tx: SyncTransaction, scopes: Scope[]): Promise<void> {
  if (scopes.length === 0) return;

  const readers = await tx.db
    .selectFrom('scope_readers')
    .select('userId')
    .distinct()
    .where('scope', 'in', scopes)
    .execute();
  for (const { userId } of readers) tx.publish({ type: 'accessChanged', userId });
}
