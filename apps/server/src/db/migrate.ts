import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';

import type { Db } from './connect.ts';

const MIGRATIONS_DIR = path.join(import.meta.dirname, 'migrations');

/** Runs the new migrations in one transaction, under a lock that other processes wait for. */
export async function migrate(db: Db): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw new Error('The database could not be migrated', { cause: error });
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const files = await readdir(MIGRATIONS_DIR);
  return Object.fromEntries(files.map((file) => [path.parse(file).name, migrationIn(file)]));
}

function migrationIn(file: string): Migration {
  return {
    async up(db) {
      await sql.raw(await readFile(path.join(MIGRATIONS_DIR, file), 'utf8')).execute(db);
    },
  };
}
