import { stripError } from '@focus/domain';
import type { FastifyRequest } from 'fastify';
import { destination as standardOutput, pino, stdSerializers, type DestinationStream } from 'pino';

import type { Config } from '../config.ts';

/** Logs hold no token and nothing that a user wrote, so they name a request by its route alone. */
export function createLogger(
  config: Pick<Config, 'LOG_LEVEL'>,
  destination: DestinationStream = standardOutput({ sync: false }),
) {
  const serializers = {
    err: (error: unknown) => stdSerializers.err(stripError(error)),
    req: ({ method, routeOptions }: FastifyRequest) => ({ method, route: routeOptions.url }),
  };
  return pino({ level: config.LOG_LEVEL, serializers }, destination);
}
