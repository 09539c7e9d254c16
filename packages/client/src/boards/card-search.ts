import { sql } from 'kysely';

import { query, type ResultOf } from '../store/query.ts';
import { myBoardIds } from './board-queries.ts';
import { cardFields } from './watch-cards.ts';

export const MAX_FOUND_CARDS = 100;
export const MAX_SEARCH_LENGTH = 100;

/**
 * Cards on any board that have every word in their title, tags or description. Those with all of
 * them in the title come first, and then the newest.
 */
export const searchCards = ({ text, projectId }: { text: string; projectId?: string }) =>
  query({
    key: ['searchCards', text, projectId],
    watch: {
      boards: true,
      members: true,
      projects: true,
      cards: cardFields(['title', 'tags', 'description']),
    },
    read({ db, userId }) {
      const patterns = (text.slice(0, MAX_SEARCH_LENGTH).match(/\S+/g) ?? []).map(anyCasePattern);
      const cards = db
        .selectFrom('cards')
        .innerJoin('boards', 'boards.id', 'cards.boardId')
        .leftJoin('projects', 'projects.id', 'boards.projectId')
        .select(['cards.id', 'title', 'boardId', 'boards.name as boardName', 'projectId', 'color'])
        .select((row) => row.and(patterns.map(inTitle)).as('isInTitle'))
        .where('boardId', 'in', myBoardIds({ db, userId }))
        .where('deletedAt', 'is', null)
        .where((row) => row.and(patterns.map(anywhere)))
        .orderBy('isInTitle', 'desc')
        .orderBy('cards.createdAt', 'desc')
        .orderBy('title')
        .limit(MAX_FOUND_CARDS);

      return (projectId ? cards.where('projectId', '=', projectId) : cards).execute();
    },
  });
export type FoundCard = ResultOf<typeof searchCards>[number];

const inTitle = (pattern: string) => sql<boolean>`title glob ${pattern}`;

const anywhere = (pattern: string) => sql<boolean>`(
  ${inTitle(pattern)} or description glob ${pattern}
  or exists (select 1 from json_each(tags) where value glob ${pattern})
)`;

/** SQLite's `like` ignores case in ASCII alone, so each letter goes in with both of its cases. */
function anyCasePattern(word: string): string {
  const letters = Array.from(word, (letter) => {
    const cases = new Set([letter, letter.toLowerCase(), letter.toUpperCase()]);
    const sameLength = [...cases].filter((other) => other.length === letter.length);
    return cases.size > 1 || '*?['.includes(letter) ? `[${sameLength.join('')}]` : letter;
  });
  return `*${letters.join('')}*`;
}
