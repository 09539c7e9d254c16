import type { User } from '@focus/domain';

import { notAllowed } from '../http/refusal.ts';
import type { Policies, WriteContext } from '../sync/policy.ts';
import { updateRows } from '../sync/rows.ts';
import type { SyncTransaction } from '../sync/transaction.ts';

export function requireSelf(context: WriteContext, userId: string): void {
  if (context.userId !== userId) throw notAllowed('That belongs to someone else.');
}

export const accountPolicies: Policies = {
  users: {
    authorize: (context, user) => requireSelf(context, user.id),
    update: { fields: ['displayName', 'timeZone'] },
    async afterWrite(context, { before, after }) {
      if (after && after.displayName !== before?.displayName) await spreadName(context, after);
    },
  },
};

/** Other people cannot read a user's row, so the name is copied into the scopes that they share. */
async function spreadName(tx: SyncTransaction, { id, displayName }: User): Promise<void> {
  for (const table of ['owners', 'people', 'members'] as const) {
    const rows = await tx.db.selectFrom(table).selectAll().where('userId', '=', id).execute();
    await updateRows(tx, table, rows, { displayName });
  }
}
