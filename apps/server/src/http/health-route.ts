import { sql } from 'kysely';

import type { Services } from '../services.ts';
import type { App } from './create-http-app.ts';
import { Refusal } from './refusal.ts';

export function healthRoute(app: App, { db }: Services): void {
  app.get('/healthz', { logLevel: 'warn' }, async (request) => {
    try {
      await sql`select 1`.execute(db);
      return { status: 'ok' };
    } catch (err) {
      request.log.warn({ err }, 'The health check failed');
      throw new Refusal(503, 'The database cannot be reached.');
    }
  });
}
