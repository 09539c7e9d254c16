import type { Card } from '@focus/domain';
import { sql } from 'kysely';

import { query, rowsWhere } from '../store/query.ts';
import type { Db } from '../store/schema.ts';
import { listOf } from '../store/sqlite.ts';
import { cardTotalSec, totalSecOn } from '../time/card-time.ts';

export type CardFace = Pick<
  Card,
  'id' | 'title' | 'priority' | 'dueDate' | 'tags' | 'assigneeIds'
> & { subtaskCount: number; tickedCount: number; totalSec: number };

/** What a card shows on the board. */
export const cardFace = (cardId: string) =>
  query({
    key: ['cardFace', cardId],
    watch: {
      cards: rowsWhere((card) => card.id === cardId),
      subtasks: rowsWhere((subtask) => subtask.cardId === cardId),
      ...cardTotalSec(cardId).watch,
    },
    async read({ db }) {
      const faces = await readWithOthers(db, cardId);
      return faces.find(({ id }) => id === cardId) ?? null;
    },
  });

const openBatches = new WeakMap<Db, { ids: string[]; rows: Promise<CardFace[]> }>();

/** Cards that mount together are read in one statement, so they also appear together. */
function readWithOthers(db: Db, cardId: string): Promise<CardFace[]> {
  const open = openBatches.get(db);
  if (open) {
    open.ids.push(cardId);
    return open.rows;
  }

  const ids = [cardId];
  const rows = Promise.resolve().then(() => {
    openBatches.delete(db);
    return readFaces(db, ids);
  });
  openBatches.set(db, { ids, rows });
  return rows;
}

async function readFaces(db: Db, ids: string[]): Promise<CardFace[]> {
  const { rows } = await sql<CardFace>`
    select id, title, priority, dueDate, tags, assigneeIds,
      (select count(*) from subtasks where cardId = cards.id) as subtaskCount,
      (select count(doneAt) from subtasks where cardId = cards.id) as tickedCount,
      ${totalSecOn(sql.ref('cards.id'))} as totalSec
    from cards where id in ${listOf(ids)}
  `.execute(db);
  return rows;
}
