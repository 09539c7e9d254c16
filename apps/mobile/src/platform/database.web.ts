import type { SqlDriver } from '@focus/client';
import { InputError } from '@focus/domain';

import { waitForDatabase } from './accounts/browser-tabs';
import { openSqlite } from './open-sqlite';

const MAX_TRIES = 20;
const RETRY_MS = 250;

export async function openDatabase(): Promise<SqlDriver> {
  if (!window.isSecureContext) {
    throw new InputError('A browser stores data only for a secure site. Open it with https://.');
  }
  await waitForDatabase();

  const database = await openOnceFree();
  // A browser charges for each write to a file, whatever its size, and most in a private window.
  await database.all('pragma page_size = 32768', []);
  return database;
}

/** The last tab's worker closes the files a moment after that tab has gone. */
async function openOnceFree(): Promise<SqlDriver> {
  for (let tries = 1; ; tries++) {
    try {
      return await openSqlite();
    } catch (error) {
      if (tries === MAX_TRIES) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
}
