import { query, rowsWhere } from '../store/query.ts';
import { findRow } from '../store/rows.ts';

export const entryById = (sessionId: string) =>
  query({
    key: ['entryById', sessionId],
    watch: { sessions: rowsWhere((session) => session.id === sessionId) },
    read: ({ db }) => findRow(db, 'sessions', sessionId),
  });

/** What the form for a new entry starts from: the card's task and project, or blanks. */
export const newEntryDefaults = (cardId: string | null) =>
  query({
    key: ['newEntryDefaults', cardId],
    watch: { cards: rowsWhere((card) => card.id === cardId), boards: true, projects: true },
    async read({ db, userId }) {
      const onCard = await db
        .selectFrom('cards')
        .innerJoin('boards', 'boards.id', 'cards.boardId')
        .innerJoin('projects', 'projects.id', 'boards.projectId')
        .select(['cards.id as cardId', 'title as task', 'boardId', 'projectId', 'isBillable'])
        .where('cards.id', '=', cardId)
        .executeTakeFirst();

      const blank = { cardId: null, task: '', boardId: null, projectId: '', isBillable: true };
      return { ...(onCard ?? blank), userId };
    },
  });
