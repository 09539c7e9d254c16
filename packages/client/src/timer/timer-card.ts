import { query, rowsWhere, type ResultOf } from '../store/query.ts';

/** A card as the timer's screen names it. */
export const timerCard = (cardId: string) =>
  query({
    key: ['timerCard', cardId],
    watch: { cards: rowsWhere((card) => card.id === cardId), boards: true, projects: true },
    async read({ db }) {
      const card = await db
        .selectFrom('cards')
        .innerJoin('boards', 'boards.id', 'cards.boardId')
        .leftJoin('projects', 'projects.id', 'boards.projectId')
        .select(['cards.id', 'cards.title', 'cards.boardId', 'cards.deletedAt'])
        .select(['boards.name as boardName', 'projects.color'])
        .where('cards.id', '=', cardId)
        .executeTakeFirst();
      return card ?? null;
    },
  });

export type TimerCard = NonNullable<ResultOf<typeof timerCard>>;
