import type { ArkErrors } from 'arktype';

import type { ScopeKind } from './scopes.ts';

/** The part of an arktype object schema that sync relies on. */
interface RecordSchema<Row> {
  (value: unknown): NoInfer<Row> | ArkErrors;
  infer: Row;
  props: readonly { key: string }[];
}

interface SyncRules<Field extends string> {
  /** The kind of scope that the rows live in, then the fields that hold the scope's ids. */
  scope: [ScopeKind, ...Field[]];
  /** Fields that only make sense together, so that writing one writes them all. */
  together?: Field[][];
  /** Lists of strings, or of objects with ids. They merge item by item, so no addition is lost. */
  sets?: Field[];
  /** Other lists and objects. Each merges as one value. */
  json?: Field[];
}

export interface SyncedTable<Row> extends Required<SyncRules<string>> {
  record: RecordSchema<Row>;
  fields: string[];
}

export function syncedTable<Row>(
  record: RecordSchema<Row>,
  rules: SyncRules<keyof NoInfer<Row> & string>,
): SyncedTable<Row> {
  const fields = record.props.map((prop) => prop.key);
  return { record, fields, together: [], sets: [], json: [], ...rules };
}
