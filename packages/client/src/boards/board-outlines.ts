import { sql } from 'kysely';

import type { Db } from '../store/schema.ts';
import type { myBoardIds } from './board-queries.ts';

const columnIdsInOrder = sql<string | null>`(
  select group_concat(id order by position, id) from columns where boardId = boards.id
)`.as('columnIds');

/** All that it takes to tell which of a board's cards are done. */
export async function readBoardOutlines(
  db: Db,
  boardIds: string[] | ReturnType<typeof myBoardIds>,
) {
  const boards = await db
    .selectFrom('boards')
    .select(['id', 'doneColumnId', columnIdsInOrder])
    .where('id', 'in', boardIds)
    .execute();

  return boards.map(({ columnIds, ...board }) => ({
    ...board,
    columns: columnIds?.split(',').map((id) => ({ id })) ?? [],
  }));
}
