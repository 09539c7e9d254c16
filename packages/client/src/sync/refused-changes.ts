import type { Change, Fields, Write } from '@focus/domain';

import type { Device } from '../device.ts';
import { query } from '../store/query.ts';
import type { Db, LocalTables } from '../store/schema.ts';

/** The fields that hold what a person typed, which a refusal must not take from them. */
const TYPED_FIELD =
  /^(?:name|title|task|description|notes?|address|reference)$|(?:Name|Instructions|Notes)$/;

type ChangeStatus = LocalTables['outbox']['status'];

export async function countChanges(db: Db, status: ChangeStatus): Promise<number> {
  const { count } = await db
    .selectFrom('outbox')
    .select((row) => row.fn.countAll<number>().as('count'))
    .where('status', '=', status)
    .executeTakeFirstOrThrow();
  return count;
}

export const changeCount = (status: ChangeStatus) =>
  query({
    key: ['changeCount', status],
    watch: { outbox: true },
    read: ({ db }) => countChanges(db, status),
  });

export const refusedChanges = () =>
  query({
    key: ['refusedChanges'],
    watch: { outbox: true },
    async read({ db }) {
      const refused = await db
        .selectFrom('outbox')
        .select(['id', 'at', 'label', 'reason', 'json'])
        .where('status', '=', 'refused')
        .orderBy('sequence', 'desc')
        .execute();
      return refused.map(({ json, ...change }) => ({
        ...change,
        typedTexts: typedTextsIn(JSON.parse(json) as Change),
      }));
    },
  });

export function dismissRefusedChange(device: Device, changeId: string): Promise<void> {
  return device.store.write(async ({ db, written }) => {
    await db
      .deleteFrom('outbox')
      .where('id', '=', changeId)
      .where('status', '=', 'refused')
      .execute();
    written.wholeTables.add('outbox');
  });
}

function typedTextsIn({ writes }: Change): string[] {
  const texts = writes
    .flatMap(objectsIn)
    .flatMap((object) => Object.entries(object))
    .flatMap(([field, value]) =>
      TYPED_FIELD.test(field) && typeof value === 'string' && value ? [value] : [],
    );
  return [...new Set(texts)];
}

/** The write's fields, and what it adds to a set, such as a draft's manual line. */
function objectsIn(write: Write): Fields[] {
  if (write.op === 'delete') return [];
  if (write.op === 'create') return [write.fields];

  const added = write.setEdits.filter((edit) => edit.isPresent).map((edit) => edit.item);
  return [write.fields, ...added.filter((item) => typeof item !== 'string')];
}
