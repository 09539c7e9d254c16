import {
  applyPatch,
  isDerivedId,
  isEmptyPatch,
  parseRow,
  patchTo,
  scopeOf,
  tables,
  winningPart,
  type FieldTimes,
  type Patch,
  type Rows,
  type TableName,
  type Write,
} from '@focus/domain';

import { invalid, notAllowed } from '../http/refusal.ts';
import { canRead } from './access.ts';
import type { Policies, WriteContext, WritePolicy } from './policy.ts';
import { deleteRows, findStoredRow, insertRows, scopesThatDeleted, updateRows } from './rows.ts';

interface Target<Table extends TableName> {
  table: Table;
  policy: WritePolicy<Rows[Table]>;
}

const readOnly = () => notAllowed('That cannot be changed from the app.');

export async function applyWrite<Table extends TableName>(
  context: WriteContext,
  policies: Policies,
  write: Write & { table: Table },
): Promise<void> {
  const table: Table = write.table;
  const policy: WritePolicy<Rows[Table]> | undefined = policies[table];
  if (!policy) throw readOnly();
  const target = { table, policy };

  let stored = await findStoredRow<Table>(context.db, write);
  if (!stored && write.op !== 'create' && policy.whenMissing) {
    await policy.whenMissing(context, write.id);
    stored = await findStoredRow<Table>(context.db, write);
  }
  if (!stored) return writeMissingRow(context, target, write);

  const { row } = stored;
  await policy.authorize(context, row);

  if (write.op === 'delete') return remove(context, target, row);

  // Two devices can both create a row whose id is derived. The second one edits it.
  const patch = write.op === 'update' ? write : patchTo(table, row, parseRow(table, write.fields));
  return update(context, target, stored, patch);
}

async function writeMissingRow<Table extends TableName>(
  context: WriteContext,
  { table, policy }: Target<Table>,
  write: Write,
): Promise<void> {
  const gone = notAllowed('That no longer exists, or is no longer shared with you.');

  const deletedFrom = await scopesThatDeleted(context.db, write);
  if (deletedFrom.includes(write.scope)) {
    // The deletion wins, and whoever can see that needs no telling.
    if (await canRead(context.db, context.userId, write.scope)) return;
    throw gone;
  }
  // Other rows may still name a deleted one, and must not come to point into another workspace.
  if (write.op !== 'create' || deletedFrom.length > 0) throw gone;
  if (!policy.create) throw readOnly();

  const wanted = parseRow(table, write.fields);
  if (wanted.id !== write.id || scopeOf(table, wanted) !== write.scope) {
    throw invalid('The write names another row than the one that it holds.');
  }

  await policy.authorize(context, wanted);
  const after = await policy.create(context, wanted);
  await insertRows(context, table, [after]);

  // Another device may have made the same row earlier, and must then lose to this one.
  if (isDerivedId(write.id) && policy.update) {
    const times = policy.update.fields.map((field) => [field, context.changedAt] as const);
    await updateRows(context, table, [after], { fieldTimes: Object.fromEntries(times) });
  }
  await policy.afterWrite?.(context, { after });
}

async function update<Table extends TableName>(
  context: WriteContext,
  { table, policy }: Target<Table>,
  stored: { row: Rows[Table]; fieldTimes: FieldTimes },
  wanted: Patch,
): Promise<void> {
  if (!policy.update) throw readOnly();
  checkPatch(table, policy.update.fields, wanted);

  const { patch, times } = winningPart(wanted, context.changedAt, stored.fieldTimes);
  if (isEmptyPatch(patch)) return;

  const before = stored.row;
  const after = parseRow(table, applyPatch(before, patch));

  await policy.update.check?.(context, before, after);
  await updateRows(context, table, [before], { ...after, fieldTimes: times });
  await policy.afterWrite?.(context, { before, after });
}

async function remove<Table extends TableName>(
  context: WriteContext,
  { table, policy }: Target<Table>,
  before: Rows[Table],
): Promise<void> {
  if (!policy.delete) throw readOnly();

  await policy.delete(context, before);
  await deleteRows(context, table, [before]);
  await policy.afterWrite?.(context, { before });
}

function checkPatch(table: TableName, editable: string[], patch: Patch): void {
  const { sets, together } = tables[table];
  const fields = Object.keys(patch.fields);
  const setFields = patch.setEdits.map(({ field }) => field);

  if (![...fields, ...setFields].every((field) => editable.includes(field))) throw readOnly();

  if (
    fields.some((field) => sets.includes(field)) ||
    setFields.some((field) => !sets.includes(field))
  ) {
    throw invalid('Sets, and only sets, are written item by item.');
  }

  const isWritten = (field: string) => fields.includes(field);
  const split = together.find((group) => group.some(isWritten) && !group.every(isWritten));
  if (split) throw invalid(`${split.join(' and ')} must be written together.`);
}
