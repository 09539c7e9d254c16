import { sql } from 'kysely';

import type { SyncTransaction } from '../sync/transaction.ts';

/** Lets the board's members read its project and record time on it. Call it when either changes. */
export async function grantProjectAccess(tx: SyncTransaction, boardId: string): Promise<void> {
  const { rows } = await sql<{ userId: string }>`
    insert into project_access ("userId", "projectId", "teamId")
    select members."userId", boards."projectId", boards.id
    from members join boards on boards.id = members."boardId"
    where boards.id = ${boardId}
    on conflict ("userId", "projectId", "teamId") do update set "removedAt" = null
    returning "userId"
  `.execute(tx.db);

  for (const { userId } of rows) tx.publish({ type: 'accessChanged', userId });
}

export async function endProjectAccess(
  tx: SyncTransaction,
  member: { boardId: string; userId: string },
) {
  await tx.db
    .updateTable('project_access')
    .set({ removedAt: tx.now })
    .where('userId', '=', member.userId)
    .where('teamId', '=', member.boardId)
    .where('removedAt', 'is', null)
    .execute();

  tx.publish({ type: 'accessChanged', userId: member.userId });
}

/** Gives a former owner the standing of a removed member on each of the workspace's projects. */
export async function endOwnerAccess(
  tx: SyncTransaction,
  { workspaceId, userId }: { workspaceId: string; userId: string },
): Promise<void> {
  await sql`
    insert into project_access ("userId", "projectId", "teamId", "removedAt")
    select ${userId}, id, "workspaceId", ${tx.now} from projects where "workspaceId" = ${workspaceId}
    on conflict ("userId", "projectId", "teamId") do update set "removedAt" = excluded."removedAt"
  `.execute(tx.db);

  tx.publish({ type: 'accessChanged', userId });
}
