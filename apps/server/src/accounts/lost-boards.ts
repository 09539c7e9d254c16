import type { LostBoard } from '@focus/domain';
import { sql } from 'kysely';

import type { Db } from '../db/connect.ts';

/** The workspaces that nobody else owns, which go with the person's account. */
export function soleWorkspaces(db: Db, userId: string) {
  const owned = db.selectFrom('owners').select('workspaceId').where('userId', '=', userId);

  return db
    .selectFrom('owners')
    .select('workspaceId')
    .where('workspaceId', 'in', owned)
    .groupBy('workspaceId')
    .having(sql`count(*)`, '=', 1);
}

export function findLostBoards(db: Db, userId: string): Promise<LostBoard[]> {
  return db
    .selectFrom('boards')
    .innerJoin('members', 'members.boardId', 'boards.id')
    .select(['boards.id', 'boards.name', sql<number>`count(*)`.as('otherMemberCount')])
    .where('boards.workspaceId', 'in', soleWorkspaces(db, userId))
    .where('members.userId', '!=', userId)
    .groupBy('boards.id')
    .orderBy('boards.name')
    .execute();
}
