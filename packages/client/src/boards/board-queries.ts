import { query, rowsWhere, type Reader, type ResultOf } from '../store/query.ts';
import { findRow } from '../store/rows.ts';

/** A board that someone has left stays on their device until the server has heard of it. */
export const myBoardIds = ({ db, userId }: Reader) =>
  db.selectFrom('members').select('members.boardId').where('userId', '=', userId);

/** Only an owner's device knows a board's client, and `hasTerms` is true there alone. */
export const boardList = () =>
  query({
    key: ['boardList'],
    watch: { boards: true, projects: true, project_terms: true, clients: true, members: true },
    read: ({ db, userId }) =>
      db
        .selectFrom('boards')
        .innerJoin('members as me', (join) =>
          join.onRef('me.boardId', '=', 'boards.id').on('me.userId', '=', userId),
        )
        .leftJoin('projects', 'projects.id', 'boards.projectId')
        .leftJoin('project_terms', 'project_terms.id', 'boards.projectId')
        .leftJoin('clients', 'clients.id', 'project_terms.clientId')
        .select((row) => [
          'boards.id',
          'boards.name',
          'projects.color',
          'me.role',
          'clients.name as clientName',
          row('project_terms.id', 'is not', null).as('hasTerms'),
          row
            .selectFrom('members')
            .select((member) => member.fn.countAll<number>().as('count'))
            .whereRef('members.boardId', '=', 'boards.id')
            .$asScalar()
            .as('memberCount'),
        ])
        .orderBy('boards.createdAt')
        .orderBy('boards.name')
        .execute(),
  });
export type ListedBoard = ResultOf<typeof boardList>[number];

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
