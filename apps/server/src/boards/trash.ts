import { addMs, boardScope, DAY_MS, TRASH_DAYS, type Card } from '@focus/domain';
import { sql } from 'kysely';

import type { Db } from '../db/connect.ts';
import type { Job } from '../jobs/job-queue.ts';
import { deleteRows, updateRows } from '../sync/rows.ts';
import { transact, type SyncTransaction } from '../sync/transaction.ts';

/**
 * The days in the Trash count from when the server first heard of the deletion, whatever date a
 * device sends. So teammates always have all of them in which to restore the card, and no more.
 */
export async function stampDeletion(tx: SyncTransaction, before: Card, after: Card) {
  if (after.deletedAt === null || after.deletedAt === before.deletedAt) return;
  await updateRows(tx, 'cards', [after], { deletedAt: before.deletedAt ?? tx.now });
}

/** The database would drop these with the cards, but devices need their tombstones. */
export async function deleteCardParts(tx: SyncTransaction, cards: Card[]): Promise<void> {
  const anyCard = sql<string>`any(${cards.map((card) => card.id)})`;
  const subtasks = tx.db.selectFrom('subtasks').selectAll().where('cardId', '=', anyCard);
  const totals = tx.db.selectFrom('card_totals').selectAll().where('id', '=', anyCard);

  await deleteRows(tx, 'subtasks', await subtasks.execute());
  await deleteRows(tx, 'card_totals', await totals.execute());
}

export const purgeTrash: Job = {
  name: 'purge-trash',
  cron: '17 * * * *',
  async run(services) {
    const cutoff = addMs(services.now(), -TRASH_DAYS * DAY_MS);
    const expired = (db: Db) => db.selectFrom('cards').where('deletedAt', '<=', cutoff);

    for (const { boardId } of await expired(services.db).select('boardId').distinct().execute()) {
      await transact(services, [boardScope(boardId)], async (tx) => {
        // Read under the lock, since someone may have restored a card meanwhile.
        const cards = await expired(tx.db).selectAll().where('boardId', '=', boardId).execute();
        await deleteCardParts(tx, cards);
        await deleteRows(tx, 'cards', cards);
      });
    }
  },
};
