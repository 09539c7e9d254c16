import { sql, type Expression } from 'kysely';

import { query, rowsWhere } from '../store/query.ts';
import type { Db } from '../store/schema.ts';
import { ENTRY_WATCH, readEntries, readEntryDays } from './entry-days.ts';
import { sessionCount } from './session-columns.ts';

const sessionsOn = (db: Db, cardId: string) =>
  db.selectFrom('sessions').where('cardId', '=', cardId);

/** An owner's device holds every session, so its own sum is right even offline. */
export const totalSecOn = (cardId: Expression<string>) => sql<number>`max(
  (select total(durationSec) from sessions where cardId = ${cardId}),
  (select total(totalSec) from card_totals join boards on boards.id = card_totals.boardId
    where card_totals.id = ${cardId} and workspaceId not in (select id from workspaces))
)`;

/** Everyone's time on a card. */
export const cardTotalSec = (cardId: string) =>
  query({
    key: ['cardTotalSec', cardId],
    watch: {
      sessions: rowsWhere((session) => session.cardId === cardId),
      card_totals: rowsWhere((total) => total.id === cardId),
      workspaces: true,
    },
    async read({ db }) {
      const { rows } = await sql<{
        totalSec: number;
      }>`select ${totalSecOn(sql.val(cardId))} as totalSec`.execute(db);
      return rows[0]?.totalSec ?? 0;
    },
  });

/** The count and the latest of the card's sessions that this person may read. */
export const cardSessions = (cardId: string) =>
  query({
    key: ['cardSessions', cardId],
    watch: ENTRY_WATCH,
    async read({ db }) {
      const sessions = sessionsOn(db, cardId);
      const { count } = await sessions.select(sessionCount).executeTakeFirstOrThrow();
      const [latest = null] = await readEntries(sessions.limit(1));
      return { count, latest };
    },
  });

export const cardEntryDays = (cardId: string, page: { timeZone: string; count: number }) =>
  query({
    key: ['cardEntryDays', cardId, page],
    watch: ENTRY_WATCH,
    read: ({ db }) => readEntryDays(sessionsOn(db, cardId), page),
  });
