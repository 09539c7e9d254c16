import { query, rowsWhere } from '../store/query.ts';

export const boardMembers = (boardId: string) =>
  query({
    key: ['boardMembers', boardId],
    watch: { members: rowsWhere((member) => member.boardId === boardId) },
    read: ({ db }) =>
      db
        .selectFrom('members')
        .selectAll()
        .where('boardId', '=', boardId)
        .orderBy('joinedAt')
        .orderBy('displayName')
        .execute(),
  });
