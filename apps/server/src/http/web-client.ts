import path from 'node:path';

import fastifyStatic from '@fastify/static';

import type { App } from './create-http-app.ts';
import { isApiPath } from './headers.ts';

const WEB_BUILD_DIR = path.join(import.meta.dirname, '../../../mobile/dist');

/** The build names these files after their content, so they never change. */
const HASHED_NAME = /[\da-f]{32}/;

/** Serves what `npm run build` made. The app's own routes all load the same page. */
export async function serveWebClient(app: App): Promise<void> {
  await app.register(fastifyStatic, {
    root: WEB_BUILD_DIR,
    suppressWarning: true,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, file) {
      const isHashed = HASHED_NAME.test(path.basename(file));
      void reply.header('cache-control', isHashed ? 'max-age=31536000, immutable' : 'no-cache');
    },
  });

  app.setNotFoundHandler(({ method, url, headers }, reply) => {
    const isPage = method === 'GET' && !isApiPath(url) && headers.accept?.includes('text/html');
    if (isPage) return reply.sendFile('index.html');
    return reply.code(404).send({ message: 'There is nothing at this address.' });
  });
}
