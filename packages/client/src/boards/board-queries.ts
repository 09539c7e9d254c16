import { query, rowsWhere } from '../store/query.ts';
import { findRow } from '../store/rows.ts';

export const boardList = () =>
  query({
    key: ['boardList'],
    watch: { boards: true, projects: true },
    read: ({ db }) =>
      db
        .selectFrom('boards')
        .leftJoin('projects', 'projects.id', 'boards.projectId')
        .select(['boards.id', 'boards.name', 'projects.color'])
        .orderBy('boards.createdAt')
        .execute(),
  });

export const boardById = (boardId: string) =>
  query({
    key: ['boardById', boardId],
    watch: { boards: rowsWhere((board) => board.id === boardId) },
    read: ({ db }) => findRow(db, 'boards', boardId),
  });

export const boardColumns = (boardId: string) =>
  query({
    key: ['boardColumns', boardId],
    watch: { columns: rowsWhere((column) => column.boardId === boardId) },
    read: ({ db }) =>
      db
        .selectFrom('columns')
        .selectAll()
        .where('boardId', '=', boardId)
        .orderBy('position')
        .orderBy('id')
        .execute(),
  });
