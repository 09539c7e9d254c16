import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

import type { Config } from '../config.ts';

const API_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

export const isApiPath = (url: string) => url.startsWith('/api/');

/** Pages and their files get the full set. API replies are never rendered, and stay small. */
export async function addSecurityHeaders(app: FastifyInstance, config: Config): Promise<void> {
  await app.register(helmet, {
    global: false,
    strictTransportSecurity: config.PUBLIC_URL.startsWith('https:') && { includeSubDomains: false },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // SQLite is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: [
          "'self'",
          config.PUBLIC_URL.replace(/^http/, 'ws'),
          config.RAYGUN_URL,
          'data:',
          'blob:',
        ],
        // The browser's PDF viewer is an object in a frame.
        frameSrc: ['blob:'],
        objectSrc: ['blob:'],
        frameAncestors: ["'self'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
      },
    },
  });

  app.addHook('onRequest', (request, reply, done) => {
    if (isApiPath(request.url)) void reply.headers(API_HEADERS);
    else reply.helmet();
    done();
  });
}
