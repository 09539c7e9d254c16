import { sql } from 'kysely';

import { query, rowsWhere } from '../store/query.ts';
import { findRow } from '../store/rows.ts';

/** Everyone's total on a card, and how many of its sessions this person may read. */
export const cardTime = (cardId: string) =>
  query({
    key: ['cardTime', cardId],
    watch: {
      sessions: rowsWhere((session) => session.cardId === cardId),
      card_totals: rowsWhere((total) => total.id === cardId),
      workspaces: true,
    },
    async read({ db }) {
      const known = await db
        .selectFrom('sessions')
        .select([sql<number>`count(*)`.as('count'), sql<number>`total(durationSec)`.as('totalSec')])
        .where('cardId', '=', cardId)
        .executeTakeFirstOrThrow();

      const everyone = await findRow(db, 'card_totals', cardId);
      const board = everyone && (await findRow(db, 'boards', everyone.boardId));
      // An owner's device holds every session, so its own sum is right even offline.
      if (!board || (await findRow(db, 'workspaces', board.workspaceId))) return known;

      return { ...known, totalSec: Math.max(known.totalSec, everyone.totalSec) };
    },
  });
