import { SECOND_MS, type DeviceDetails, type TokenReply } from '@focus/domain';
import type { FastifyReply } from 'fastify';

import type { Services } from '../services.ts';
import { REFRESH_LIFETIME_MS, type Grant } from './tokens.ts';

export const REFRESH_COOKIE = 'refresh_token';
export const REFRESH_PATH = '/api/auth/refresh';

/** Issues a grant's tokens, and puts the refresh token where the device keeps it. */
export async function replyWithTokens(
  services: Services,
  reply: FastifyReply,
  grant: Grant & Pick<DeviceDetails, 'refreshTokenIn'>,
): Promise<TokenReply> {
  const { accessToken, refreshToken } = await services.tokens.issue(grant);
  const serverTime = services.now();
  if (grant.refreshTokenIn === 'body') return { accessToken, refreshToken, serverTime };

  void reply.setCookie(REFRESH_COOKIE, refreshToken, {
    path: REFRESH_PATH,
    httpOnly: true,
    sameSite: 'strict',
    secure: services.config.PUBLIC_URL.startsWith('https:'),
    maxAge: REFRESH_LIFETIME_MS / SECOND_MS,
  });
  return { accessToken, serverTime };
}
