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

/** Null for someone who is not on the board. */
export const myRoleOn = (boardId: string) =>
  query({
    key: ['myRoleOn', boardId],
    watch: { members: rowsWhere((member) => member.boardId === boardId) },
    async read({ db, userId }) {
      const member = await db
        .selectFrom('members')
        .select('role')
        .where('boardId', '=', boardId)
        .where('userId', '=', userId)
        .executeTakeFirst();
      return member?.role ?? null;
    },
  });
