import { query, rowsWhere } from '../store/query.ts';
import { findRow } from '../store/rows.ts';
import type { Db } from '../store/schema.ts';
import { ENTRY_WATCH, readEntries, readEntryDays } from './entry-days.ts';
import { sessionCount, totalSec } from './session-columns.ts';

const sessionsOn = (db: Db, cardId: string) =>
  db.selectFrom('sessions').where('cardId', '=', cardId);

/** Everyone's total on a card, with the count and the latest of the sessions that one may read. */
export const cardTime = (cardId: string) =>
  query({
    key: ['cardTime', cardId],
    watch: {
      ...ENTRY_WATCH,
      card_totals: rowsWhere((total) => total.id === cardId),
      workspaces: true,
    },
    async read({ db }) {
      const sessions = sessionsOn(db, cardId);
      const known = await sessions.select([sessionCount, totalSec]).executeTakeFirstOrThrow();
      const [latest] = await readEntries(sessions.limit(1));

      return {
        count: known.count,
        totalSec: Math.max(known.totalSec, await totalSecFromServer(db, cardId)),
        latest: latest ?? null,
      };
    },
  });

/** Zero for an owner, whose device holds every session, so that its own sum is right offline. */
async function totalSecFromServer(db: Db, cardId: string): Promise<number> {
  const total = await findRow(db, 'card_totals', cardId);
  const board = total && (await findRow(db, 'boards', total.boardId));
  if (!board) return 0;

  return (await findRow(db, 'workspaces', board.workspaceId)) ? 0 : total.totalSec;
}

export const cardEntryDays = (cardId: string, page: { timeZone: string; count: number }) =>
  query({
    key: ['cardEntryDays', cardId, page],
    watch: ENTRY_WATCH,
    read: ({ db }) => readEntryDays(sessionsOn(db, cardId), page),
  });

/** What a new entry on the card starts from. */
export const cardAsTask = (cardId: string | null) =>
  query({
    key: ['cardAsTask', cardId],
    watch: { cards: rowsWhere((card) => card.id === cardId), boards: true },
    async read({ db }) {
      const task = await db
        .selectFrom('cards')
        .innerJoin('boards', 'boards.id', 'cards.boardId')
        .select(['cards.id as cardId', 'title as task', 'boardId', 'projectId'])
        .where('cards.id', '=', cardId)
        .executeTakeFirst();
      return task ?? null;
    },
  });
