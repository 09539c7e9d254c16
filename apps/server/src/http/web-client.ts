import path from 'node:path';

import fastifyStatic from '@fastify/static';

import type { App } from './create-http-app.ts';

const WEB_BUILD_DIR = path.join(import.meta.dirname, '../../../mobile/dist');

/** Serves what `npm run build` made. The app's own routes all load the same page. */
export async function serveWebClient(app: App): Promise<void> {
  await app.register(fastifyStatic, { root: WEB_BUILD_DIR, suppressWarning: true });

  app.setNotFoundHandler((request, reply) => {
    const isPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (isPage) return reply.sendFile('index.html');
    return reply.code(404).send({ message: 'There is nothing at this address.' });
  });
}
