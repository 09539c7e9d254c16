/** The last step of restoring a backup. Run it before starting the server. */
import { pino } from 'pino';

import { connect } from './db/connect.ts';
import { migrate } from './db/migrate.ts';
import { startNewEpoch } from './sync/new-epoch.ts';

const { DATABASE_URL } = process.env;
if (!DATABASE_URL) {
  console.error('Set DATABASE_URL to the address of the restored database.');
  process.exit(1);
}

const { db } = connect({ config: { DATABASE_URL }, logger: pino() });
await migrate(db);
await startNewEpoch(db, new Date().toISOString());
await db.destroy();

console.log('Done. Start the server, and devices will send their recent changes again.');
