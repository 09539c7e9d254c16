import type { Db } from './schema.ts';
import type { StoreTransaction } from './store.ts';

/** Small values that stay on this device until it signs out. */
export async function readValue<Value>(db: Db, key: string): Promise<Value | undefined> {
  const found = await db
    .selectFrom('device_values')
    .select('json')
    .where('key', '=', key)
    .executeTakeFirst();
  return found && (JSON.parse(found.json) as Value);
}

export async function writeValue(tx: StoreTransaction, key: string, value: unknown): Promise<void> {
  await tx.db
    .replaceInto('device_values')
    .values({ key, json: JSON.stringify(value) })
    .execute();
  tx.written.wholeTables.add('device_values');
}
