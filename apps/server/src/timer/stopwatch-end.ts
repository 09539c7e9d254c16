import { addMs, scopeOf } from '@focus/domain';

import type { WriteContext } from '../sync/policy.ts';
import { findRow, findStoredRow, updateRows } from '../sync/rows.ts';

/**
 * After a stopwatch's real end, a device writes the length that it expects, so that it shows
 * offline. The server may know of a later run that the device does not, so its own length is
 * stamped later than that write, and wins the merge.
 */
export async function keepServerLength(context: WriteContext, runId: string): Promise<void> {
  const session = await findRow(context.db, 'sessions', runId);
  if (session?.userId !== context.userId) return;

  const scope = scopeOf('sessions', session);
  const stored = await findStoredRow(context.db, { table: 'sessions', id: runId, scope });
  const at = addMs(context.changedAt, 1);
  await updateRows(context, 'sessions', [session], {
    fieldTimes: { ...stored?.fieldTimes, start: at, durationSec: at },
  });
}
