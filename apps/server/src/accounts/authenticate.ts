import type { FastifyRequest } from 'fastify';

import { notSignedIn } from '../http/refusal.ts';
import type { Services } from '../services.ts';

export interface Caller {
  userId: string;
  deviceId: string;
}

/** Every route that needs a signed-in person starts with this. */
export async function authenticate(services: Services, request: Pick<FastifyRequest, 'headers'>) {
  const token = request.headers.authorization?.replace(/^Bearer /, '') ?? '';
  return requireSignedIn(services, await services.tokens.readAccessToken(token));
}

/** Signing out works at once, not when the token expires. Sync's epoch rides along to save a query. */
export async function requireSignedIn({ pool }: Services, { userId, deviceId }: Caller) {
  const { rows } = await pool.query<{ epoch: string }>({
    name: 'signed-in',
    text: 'select epoch from devices, server_state where devices.id = $1',
    values: [deviceId],
  });
  const [found] = rows;
  if (!found) throw notSignedIn();

  return { userId, deviceId, epoch: found.epoch };
}
