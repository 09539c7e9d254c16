import type { Card } from '@focus/domain';
import { sql } from 'kysely';

import { query, rowsWhere } from '../store/query.ts';
import type { Db } from '../store/schema.ts';
import { listOf } from '../store/sqlite.ts';
import { cardTotalSec } from '../time/card-time.ts';

export type CardFace = Pick<
  Card,
  'id' | 'title' | 'priority' | 'dueDate' | 'tags' | 'assigneeIds'
> & { subtaskCount: number; tickedCount: number; totalSec: number };

type FaceRow = CardFace & { totalHereSec: number };

/** What a card shows on the board. */
export const cardFace = (cardId: string) =>
  query({
    key: ['cardFace', cardId],
    watch: {
      cards: rowsWhere((card) => card.id === cardId),
      subtasks: rowsWhere((subtask) => subtask.cardId === cardId),
      ...cardTotalSec(cardId).watch,
    },
    async read(reader): Promise<CardFace | null> {
      const row = (await readWithOthers(reader.db, cardId)).find(({ id }) => id === cardId);
      if (!row) return null;

      const { totalHereSec, ...face } = row;
      if (totalHereSec === face.totalSec) return face;
      return { ...face, totalSec: await cardTotalSec(cardId).read(reader) };
    },
  });

const openBatches = new WeakMap<Db, { ids: string[]; rows: Promise<FaceRow[]> }>();

/** Cards that mount together are read in one statement, so they also appear together. */
function readWithOthers(db: Db, cardId: string): Promise<FaceRow[]> {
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

async function readFaces(db: Db, ids: string[]): Promise<FaceRow[]> {
  const { rows } = await sql<FaceRow>`
    select id, title, priority, dueDate, tags, assigneeIds,
      (select count(*) from subtasks where cardId = cards.id) as subtaskCount,
      (select count(doneAt) from subtasks where cardId = cards.id) as tickedCount,
      (select total(totalSec) from card_totals where id = cards.id) as totalSec,
      (select total(durationSec) from sessions where cardId = cards.id) as totalHereSec
    from cards where id in ${listOf(ids)}
  `.execute(db);
  return rows;
}
