import type { Db } from '../db/connect.ts';
import { notAllowed } from '../http/refusal.ts';
import { findRow } from '../sync/rows.ts';

export async function isOwner({ db, userId }: { db: Db; userId: string }, workspaceId: string) {
  const owner = await db
    .selectFrom('owners')
    .select('id')
    .where('workspaceId', '=', workspaceId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return owner !== undefined;
}

export async function requireOwner(who: { db: Db; userId: string }, workspaceId: string) {
  if (!(await isOwner(who, workspaceId))) {
    throw notAllowed('Only an owner of the business can do that.');
  }
}

/** A row's references stay within its workspace. */
export async function requireInWorkspace(
  db: Db,
  workspaceId: string,
  reference: { table: 'projects' | 'clients'; id: string | null },
): Promise<void> {
  if (reference.id === null) return;

  const row = await findRow(db, reference.table, reference.id);
  if (row?.workspaceId !== workspaceId) {
    throw notAllowed(`Choose one of this business's ${reference.table}.`);
  }
}
