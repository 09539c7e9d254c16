import { randomUUID } from 'node:crypto';

import { billingScope, type Import, type ImportReference, type ImportStart } from '@focus/domain';
import type { FastifyRequest } from 'fastify';

import { authenticate } from '../accounts/authenticate.ts';
import { requireOwner } from '../billing/ownership.ts';
import type { Db } from '../db/connect.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { deleteRows, findRow, insertRows, updateRows } from '../sync/rows.ts';
import { transact, type SyncTransaction } from '../sync/transaction.ts';

/** A transaction on behalf of one import, by an owner of its workspace. */
export interface ImportContext extends SyncTransaction {
  userId: string;
  workspaceId: string;
  record: Import;
}

/** An unfinished import of the same file goes on, so that one undo removes all of it. */
export function startImport(
  services: Services,
  userId: string,
  { workspaceId, source, fileName, totalCount }: ImportStart,
): Promise<ImportReference> {
  return transact(services, [billingScope(workspaceId)], async (tx) => {
    await requireOwner({ db: tx.db, userId }, workspaceId);

    const fields = { workspaceId, source, fileName, totalCount, isFinished: false };
    const unfinished = await tx.db
      .selectFrom('imports')
      .select('id')
      .where((where) => where.and(fields))
      .executeTakeFirst();
    if (unfinished) return { importId: unfinished.id };

    const id = randomUUID();
    await insertRows(tx, 'imports', [{ id, ...fields, addedCount: 0, createdAt: tx.now }]);
    return { importId: id };
  });
}

/** Holds the billing scope, so that no other import runs and no invoice is issued meanwhile. */
export async function withinImport<Result>(
  services: Services,
  request: Pick<FastifyRequest, 'headers'> & { body: ImportReference },
  work: (context: ImportContext) => Promise<Result>,
): Promise<Result> {
  const { userId } = await authenticate(services, request);
  const { workspaceId } = await requireImport(services.db, request.body);

  return transact(services, [billingScope(workspaceId)], async (tx) => {
    await requireOwner({ db: tx.db, userId }, workspaceId);
    const record = await requireImport(tx.db, request.body);
    return work({ ...tx, userId, workspaceId, record });
  });
}

async function requireImport(db: Db, { importId }: ImportReference): Promise<Import> {
  const record = await findRow(db, 'imports', importId);
  if (!record) throw new Refusal(404, 'This import has been undone.');
  return record;
}

export function countAdded(context: ImportContext, count: number): Promise<void> {
  const { record } = context;
  return updateRows(context, 'imports', [record], { addedCount: record.addedCount + count });
}

/** An import that added nothing leaves no record, since there is nothing to undo. */
export async function finishImport(context: ImportContext): Promise<void> {
  const { db, workspaceId, record } = context;
  const anyRow = await db
    .selectFrom('imported_rows')
    .select('key')
    .where((where) => where.and({ workspaceId, importId: record.id }))
    .limit(1)
    .executeTakeFirst();

  if (anyRow) await updateRows(context, 'imports', [record], { isFinished: true });
  else await deleteRows(context, 'imports', [record]);
}
