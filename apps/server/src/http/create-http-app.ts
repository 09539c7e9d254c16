import { constants as zlib } from 'node:zlib';

import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import websocket from '@fastify/websocket';
import { InputError, MINUTE_MS, type ErrorReply } from '@focus/domain';
import fastify, { type FastifyError } from 'fastify';

import type { Dependencies } from '../dependencies.ts';
import { closeConnectionsOnceIdle } from './close-connections.ts';
import { addSecurityHeaders } from './headers.ts';
import { Refusal } from './refusal.ts';
import { compileValidator, type StandardSchemaTypes } from './validation.ts';

const MEGABYTE = 1024 * 1024;
const MAX_BODY_BYTES = 2 * MEGABYTE;
const MAX_SOCKET_MESSAGE_BYTES = 4 * 1024;
const MAX_UPLOAD_MS = 5 * MINUTE_MS;

/** A smaller reply travels in one round trip anyway. */
const COMPRESS_FROM_BYTES = 8 * 1024;

export type App = Awaited<ReturnType<typeof createHttpApp>>;

export async function createHttpApp({ config, logger, reportError }: Dependencies) {
  const app = fastify({
    loggerInstance: logger,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: MAX_UPLOAD_MS,
    trustProxy: config.TRUSTED_PROXIES,
  }).withTypeProvider<StandardSchemaTypes>();

  app.setValidatorCompiler(compileValidator);

  app.setErrorHandler((error: FastifyError, request, reply): ErrorReply => {
    const { statusCode = 500 } = error;
    void reply.code(error instanceof InputError ? 400 : statusCode);

    if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
      const limitMb = Math.round(request.routeOptions.bodyLimit / MEGABYTE);
      return { message: `That is too large to send. The limit is ${limitMb} MB.` };
    }
    if (error instanceof Refusal) return { message: error.message, code: error.code };
    if (reply.statusCode < 500) return { message: error.message };

    reportError(error);
    return { message: 'The server ran into a problem. Try again in a moment.' };
  });

  closeConnectionsOnceIdle(app);
  await addSecurityHeaders(app, config);
  await app.register(cors, { origin: config.PUBLIC_URL, credentials: true });
  await app.register(cookie);
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  await app.register(compress, {
    globalDecompression: false,
    threshold: COMPRESS_FROM_BYTES,
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [zlib.BROTLI_PARAM_QUALITY]: 1 } },
    zlibOptions: { level: zlib.Z_BEST_SPEED },
  });

  return app;
}
