import { boardScope, personId, type Session } from '@focus/domain';

import { findRow, insertRows, updateRows } from '../sync/rows.ts';
import type { SyncTransaction } from '../sync/transaction.ts';

/** Keeps the rows that follow from a session in step. Call it after writing one. */
export async function afterSessionWrite(
  tx: SyncTransaction,
  { before, after }: { before?: Session; after?: Session },
): Promise<void> {
  if (after && !before) await addPerson(tx, after);

  if (before) await updateCardTotal(tx, before);
  if (after && after.cardId !== before?.cardId) await updateCardTotal(tx, after);
}

/** The row that names a person to the workspace's owners, and opens their time scope to readers. */
export async function addPerson(
  tx: SyncTransaction,
  { workspaceId, userId }: Pick<Session, 'workspaceId' | 'userId'>,
) {
  const id = personId(workspaceId, userId);
  if (await findRow(tx.db, 'people', id)) return;

  const user = await findRow(tx.db, 'users', userId);
  if (user)
    await insertRows(tx, 'people', [{ id, workspaceId, userId, displayName: user.displayName }]);
}

async function updateCardTotal(tx: SyncTransaction, { boardId, cardId }: Session): Promise<void> {
  if (!cardId) return;

  const card = await findRow(tx.db, 'cards', cardId);
  if (card?.boardId !== boardId) return;

  // The card can be purged while this waits for the lock.
  await tx.lock([boardScope(card.boardId)]);
  if (!(await findRow(tx.db, 'cards', cardId))) return;

  const sum = await tx.db
    .selectFrom('sessions')
    .select((row) => row.fn.sum<number | null>('durationSec').as('totalSec'))
    .where('cardId', '=', cardId)
    .where('boardId', '=', card.boardId)
    .executeTakeFirstOrThrow();
  const total = { id: cardId, boardId: card.boardId, totalSec: sum.totalSec ?? 0 };

  if (await findRow(tx.db, 'card_totals', cardId))
    await updateRows(tx, 'card_totals', [total], total);
  else await insertRows(tx, 'card_totals', [total]);
}
