import { Id, Instant, Title, type, wholeNumber } from '../fields.ts';
import { syncedTable } from '../sync/synced-table.ts';

export const MAX_IMPORT_ROWS = 100_000;

export const ImportSource = type(
  "'toggl' | 'clockify' | 'harvest' | 'focus' | 'spreadsheet' | 'trello'",
);
export type ImportSource = typeof ImportSource.infer;

/** One file that was brought in. Only the server writes it. */
export const Import = type({
  id: Id,
  workspaceId: Id,
  source: ImportSource,
  fileName: Title,
  /** The file's entries or cards. */
  totalCount: wholeNumber(0, MAX_IMPORT_ROWS),
  /** Those that were new, less those that an undo has removed. */
  addedCount: 'number.integer',
  isFinished: 'boolean',
  createdAt: Instant,
});
export type Import = typeof Import.infer;

export const importTables = {
  imports: syncedTable(Import, { scope: ['billing', 'workspaceId'] }),
};
