import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { App } from '../http/create-http-app.ts';

/** Open to everyone: the app stores and Health Connect link to it. */
export async function privacyRoute(app: App): Promise<void> {
  const page = await readFile(path.join(import.meta.dirname, 'privacy.html'), 'utf8');

  app.get('/privacy', (_request, reply) => reply.type('text/html; charset=utf-8').send(page));
}
