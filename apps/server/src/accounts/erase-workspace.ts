import { billingScope, timeScope, type Scope } from '@focus/domain';
import { sql } from 'kysely';

import type { Job } from '../jobs/job-queue.ts';
import { withdrawWorkspaceInvitations } from '../members/withdraw-invitations.ts';
import type { SyncTransaction } from '../sync/transaction.ts';
import { eraseScopes } from './erase-scopes.ts';

/** A job, so that the files go only if the rows did, and go even if the process dies. */
export const eraseWorkspaceFiles: Job<{ workspaceId: string }> = {
  name: 'erase-workspace-files',
  retry: { limit: 12, firstDelaySec: 30 },
  run: ({ files }, { workspaceId }) => files.remove(workspaceId),
};

export async function eraseWorkspace(tx: SyncTransaction, workspaceId: string): Promise<void> {
  const { rows } = await sql<{ scope: Scope }>`
    select scope from projects where "workspaceId" = ${workspaceId}
    union all select scope from boards where "workspaceId" = ${workspaceId}
    union all select id from scopes where id like ${timeScope(workspaceId, '%')}
  `.execute(tx.db);
  const scopes = [billingScope(workspaceId), ...rows.map(({ scope }) => scope)];

  await eraseScopes(tx, scopes, async () => {
    await withdrawWorkspaceInvitations(tx, workspaceId);
    // Every table of the workspace cascades from this row.
    await tx.db.deleteFrom('workspaces').where('id', '=', workspaceId).execute();
  });
  await tx.enqueue({ job: eraseWorkspaceFiles, data: { workspaceId } });
}
