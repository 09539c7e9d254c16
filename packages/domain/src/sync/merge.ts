import type { Instant } from '../fields.ts';
import type { Patch, SetEdit } from './changes.ts';
import { tables, type Fields, type TableName } from './tables.ts';

/** When each field, and each item of a set, was last written. Unedited ones are absent. */
export type FieldTimes = Record<string, Instant>;

/** The smallest patch that gives `row` the wanted values, so that it overwrites nothing else. */
export function patchTo(table: TableName, row: Fields, wanted: Fields): Patch {
  const { sets, together } = tables[table];
  const changed = Object.keys(wanted).filter(
    (field) =>
      wanted[field] !== undefined && JSON.stringify(wanted[field]) !== JSON.stringify(row[field]),
  );

  const written = changed
    .filter((field) => !sets.includes(field))
    .flatMap((field) => together.find((group) => group.includes(field)) ?? [field]);

  return {
    fields: Object.fromEntries(
      written.map((field) => [field, changed.includes(field) ? wanted[field] : row[field]]),
    ),
    setEdits: changed
      .filter((field) => sets.includes(field))
      .flatMap((field) => setEditsBetween(field, itemsOf(row[field]), itemsOf(wanted[field]))),
  };
}

export function isEmptyPatch({ fields, setEdits }: Patch): boolean {
  return Object.keys(fields).length === 0 && setEdits.length === 0;
}

export function applyPatch(row: Fields, { fields, setEdits }: Patch): Fields {
  const patched = { ...row, ...fields };

  for (const { field, item, isPresent } of setEdits) {
    const items = new Set(itemsOf(patched[field]));
    if (isPresent) items.add(item);
    else items.delete(item);
    patched[field] = [...items];
  }
  return patched;
}

/** The part of a patch made at `at` that no later write has overtaken. It wins a tie. */
export function winningPart(
  patch: Patch,
  at: Instant,
  times: FieldTimes,
): { patch: Patch; times: FieldTimes } {
  const wins = (key: string) => (times[key] ?? at) <= at;
  const keyOf = ({ field, item }: SetEdit) => `${field}:${item}`;

  const fields = Object.entries(patch.fields).filter(([field]) => wins(field));
  const setEdits = patch.setEdits.filter((edit) => wins(keyOf(edit)));
  const wonKeys = [...fields.map(([field]) => field), ...setEdits.map(keyOf)];

  return {
    patch: { fields: Object.fromEntries(fields), setEdits },
    times: { ...times, ...Object.fromEntries(wonKeys.map((key) => [key, at])) },
  };
}

function setEditsBetween(field: string, before: string[], after: string[]): SetEdit[] {
  const removed = before.filter((item) => !after.includes(item));
  const added = after.filter((item) => !before.includes(item));
  return [
    ...removed.map((item) => ({ field, item, isPresent: false })),
    ...added.map((item) => ({ field, item, isPresent: true })),
  ];
}

function itemsOf(value: unknown): string[] {
  return Array.isArray(value) ? value.map(String) : [];
}
