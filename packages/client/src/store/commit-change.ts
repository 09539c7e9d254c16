import {
  InputError,
  isEmptyPatch,
  laterOf,
  MAX_CHANGE_LENGTH,
  MAX_WRITES_PER_CHANGE,
  parseRow,
  patchTo,
  SCHEMA_VERSION,
  scopeOf,
  type Change,
  type Fields,
  type Instant,
  type Write,
} from '@focus/domain';

import type { Edit } from './edits.ts';
import { layOver } from './overlay.ts';
import { findRow, rowIsGone, showRows } from './rows.ts';
import type { StoreTransaction } from './store.ts';

const tooLarge = () => new InputError('That is too much to save at once. Try it in smaller parts.');

/** Shows the edits and queues them as one change. Throws if the server could not take it. */
export async function commitChange(
  tx: StoreTransaction,
  { id, now, label, edits }: { id: string; now: Instant; label: string; edits: Edit[] },
): Promise<void> {
  if (edits.length > MAX_WRITES_PER_CHANGE) throw tooLarge();

  const writes: Write[] = [];
  for (const edit of edits) {
    const before = (await findRow(tx.db, edit.table, edit.id)) ?? undefined;
    const write = writeFor(edit, before);
    if (!write) continue;

    await addPendingWrite(tx, { changeId: id, write, before });
    writes.push(write);
  }
  if (writes.length === 0) return;

  const at = await nextChangeTime(tx, now);
  const json = JSON.stringify({ id, at, schemaVersion: SCHEMA_VERSION, writes } satisfies Change);
  if (json.length > MAX_CHANGE_LENGTH) throw tooLarge();

  await tx.db.insertInto('outbox').values({ id, at, label, json, status: 'unsent' }).execute();
  tx.written.wholeTables.add('outbox');
}

/** Nothing, where the edit would change nothing. */
function writeFor(edit: Edit, before: Fields | undefined): Write | undefined {
  const { table, id } = edit;

  if (edit.op === 'delete')
    return before && { op: 'delete', table, id, scope: scopeOf(table, before) };
  if (!before) {
    if (edit.op === 'update') throw rowIsGone();
    return { op: 'create', table, id, scope: scopeOf(table, edit.fields), fields: edit.fields };
  }

  const patch = patchTo(table, before, edit.fields);
  if (isEmptyPatch(patch)) return undefined;
  return { op: 'update', table, id, scope: scopeOf(table, before), ...patch };
}

async function addPendingWrite(
  tx: StoreTransaction,
  { changeId, write, before }: { changeId: string; write: Write; before: Fields | undefined },
): Promise<void> {
  const { table, id: rowId, scope } = write;
  const after = layOver(before, write);

  // With no pending writes yet, the row as shown is the server's copy.
  await tx.db
    .insertInto('server_rows')
    .orIgnore()
    .values({ table, rowId, json: before ? JSON.stringify(before) : null })
    .execute();
  await tx.db
    .insertInto('pending_writes')
    .values({ changeId, table, rowId, scope, json: JSON.stringify(write) })
    .execute();
  await showRows(tx, table, new Map([[rowId, after && parseRow(table, after)]]));
}

/** Never before the last change, so that a clock set back cannot make an edit lose to an older one. */
async function nextChangeTime({ db }: StoreTransaction, now: Instant): Promise<Instant> {
  const last = await db
    .selectFrom('outbox')
    .select('at')
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return laterOf(now, last?.at ?? now);
}
