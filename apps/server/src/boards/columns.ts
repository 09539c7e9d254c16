import { LAST_COLUMN_MESSAGE, type Column } from '@focus/domain';

import type { Db } from '../db/connect.ts';
import { notAllowed } from '../http/refusal.ts';
import { findRow, updateRows } from '../sync/rows.ts';
import type { SyncTransaction } from '../sync/transaction.ts';

/** The column may be gone, as it is for a device that was offline when it was deleted. */
export async function refuseForeignColumn(db: Db, boardId: string, columnId: string | null) {
  const column = columnId === null ? undefined : await findRow(db, 'columns', columnId);
  if (column && column.boardId !== boardId) throw notAllowed('That column is on another board.');
}

/** Gives the cards to the first of the other columns, so that they stay there when columns move. */
export async function handOverCards(tx: SyncTransaction, { id, boardId }: Column): Promise<void> {
  const first = await tx.db
    .selectFrom('columns')
    .select('id')
    .where('boardId', '=', boardId)
    .where('id', '!=', id)
    .orderBy('position')
    .orderBy('id')
    .executeTakeFirst();
  if (!first) throw notAllowed(LAST_COLUMN_MESSAGE);

  const cards = await tx.db
    .selectFrom('cards')
    .selectAll()
    .where('boardId', '=', boardId)
    .where('columnId', '=', id)
    .execute();
  await updateRows(tx, 'cards', cards, { columnId: first.id });
}
