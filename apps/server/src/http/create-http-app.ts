import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import websocket from '@fastify/websocket';
import { InputError, type ErrorReply } from '@focus/domain';
import fastify, { type FastifyError } from 'fastify';

import type { Dependencies } from '../dependencies.ts';
import { Refusal } from './refusal.ts';
import { compileValidator, type StandardSchemaTypes } from './validation.ts';

const MAX_BODY_BYTES = 2 * 1024 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 4 * 1024;

export type App = Awaited<ReturnType<typeof createHttpApp>>;

export async function createHttpApp({ config, logger, reportError }: Dependencies) {
  const app = fastify({
    loggerInstance: logger,
    bodyLimit: MAX_BODY_BYTES,
  }).withTypeProvider<StandardSchemaTypes>();

  app.setValidatorCompiler(compileValidator);

  app.setErrorHandler((error: FastifyError, _request, reply): ErrorReply => {
    const { statusCode = 500 } = error;
    void reply.code(error instanceof InputError ? 400 : statusCode);

    if (error instanceof Refusal) return { message: error.message, code: error.code };
    if (reply.statusCode < 500) return { message: error.message };

    reportError(error);
    return { message: 'The server ran into a problem. Try again in a moment.' };
  });

  await app.register(cors, { origin: new URL(config.PUBLIC_URL).origin, credentials: true });
  await app.register(cookie);
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });

  return app;
}
