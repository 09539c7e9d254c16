import type { Instant, Rows, TableName } from '@focus/domain';

import type { Caller } from '../accounts/authenticate.ts';
import type { SyncTransaction } from './transaction.ts';

/** A transaction that applies one change, with its author. */
export interface WriteContext extends SyncTransaction, Caller {
  /** When the author made the change, and never later than `now`. */
  changedAt: Instant;
}

/**
 * What devices may write to a table. An operation that is left out is refused, and a check
 * refuses by throwing a `Refusal`. Rows have passed their record schema before any of this runs.
 */
export interface WritePolicy<Row> {
  /** Who may write this row at all. It runs before each of the three operations. */
  authorize: (context: WriteContext, row: Row) => void | Promise<void>;
  /** Returns the row to store. */
  create?: (context: WriteContext, row: Row) => Row | Promise<Row>;
  update?: {
    fields: (keyof Row & string)[];
    check?: (context: WriteContext, before: Row, after: Row) => void | Promise<void>;
  };
  /** Runs before the row goes, and deletes whatever must go with it. */
  delete?: (context: WriteContext, row: Row) => void | Promise<void>;
  /** Runs when the row to update or delete is not there. It may write the row, or refuse. */
  whenMissing?: (context: WriteContext, id: string) => Promise<void>;
  /** Keeps other rows in step. `before` is absent for a create, and `after` for a delete. */
  afterWrite?: (context: WriteContext, rows: { before?: Row; after?: Row }) => Promise<void>;
}

export type Policies = { [Table in TableName]?: WritePolicy<Rows[Table]> };
