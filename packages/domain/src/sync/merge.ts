import type { Instant } from '../fields.ts';
import { type Patch, type SetEdit, type SetItem, SetItems } from './changes.ts';
import { tables, type Fields, type TableName } from './tables.ts';

/** When each field, and each item of a set, was last written. Unedited ones are absent. */
export type FieldTimes = Record<string, Instant>;

/** The smallest patch that gives `row` the wanted values, so that it overwrites nothing else. */
export function patchTo(table: TableName, row: Fields, wanted: Fields): Patch {
  const { sets, together } = tables[table];
  const changed = Object.keys(wanted).filter(
    (field) => wanted[field] !== undefined && differ(wanted[field], row[field]),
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
      .flatMap((field) => setEditsBetween(field, itemsById(row[field]), itemsById(wanted[field]))),
  };
}

export function isEmptyPatch({ fields, setEdits }: Patch): boolean {
  return Object.keys(fields).length === 0 && setEdits.length === 0;
}

export function applyPatch(row: Fields, { fields, setEdits }: Patch): Fields {
  const patched = { ...row, ...fields };

  for (const { field, item, isPresent } of setEdits) {
    const items = itemsById(patched[field]);
    if (isPresent) items.set(idOf(item), item);
    else items.delete(idOf(item));
    patched[field] = [...items.values()];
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
  const keyOf = ({ field, item }: SetEdit) => `${field}:${idOf(item)}`;

  const fields = Object.entries(patch.fields).filter(([field]) => wins(field));
  const setEdits = patch.setEdits.filter((edit) => wins(keyOf(edit)));
  const wonKeys = [...fields.map(([field]) => field), ...setEdits.map(keyOf)];

  return {
    patch: { fields: Object.fromEntries(fields), setEdits },
    times: { ...times, ...Object.fromEntries(wonKeys.map((key) => [key, at])) },
  };
}

type ItemsById = Map<string, SetItem>;

function setEditsBetween(field: string, before: ItemsById, after: ItemsById): SetEdit[] {
  const removed = [...before.values()].filter((item) => !after.has(idOf(item)));
  const written = [...after.values()].filter((item) => differ(item, before.get(idOf(item))));

  return [
    ...removed.map((item) => ({ field, item, isPresent: false })),
    ...written.map((item) => ({ field, item, isPresent: true })),
  ];
}

function itemsById(set: unknown): ItemsById {
  return new Map(SetItems.allows(set) ? set.map((item) => [idOf(item), item]) : []);
}

const idOf = (item: SetItem) => (typeof item === 'string' ? item : item.id);

const differ = (first: unknown, second: unknown) =>
  JSON.stringify(first) !== JSON.stringify(second);
