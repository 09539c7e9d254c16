import type { DeviceDetails, TokenReply } from '@focus/domain';
import type { FastifyReply } from 'fastify';

import type { Services } from '../services.ts';
import { setRefreshCookies } from './refresh-cookies.ts';
import type { Grant } from './tokens.ts';

/** Issues a grant's tokens, and puts the refresh token where the device keeps it. */
export async function replyWithTokens(
  services: Services,
  reply: FastifyReply,
  grant: Grant & Pick<DeviceDetails, 'refreshTokenIn'>,
): Promise<TokenReply> {
  const { accessToken, refreshToken } = await services.tokens.issue(grant);
  const serverTime = services.now();
  if (grant.refreshTokenIn === 'body') return { accessToken, refreshToken, serverTime };

  setRefreshCookies(reply, services.config, refreshToken);
  return { accessToken, serverTime };
}
