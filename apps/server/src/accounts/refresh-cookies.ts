import { REFRESH_PATH, REFRESH_TAIL_COOKIE, SECOND_MS } from '@focus/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Config } from '../config.ts';
import { REFRESH_LIFETIME_MS } from './tokens.ts';

const REFRESH_COOKIE = 'refresh_token';

/** Half of the token's signature, which leaves 128 bits to guess without either cookie. */
const TAIL_LENGTH = 22;

/**
 * A browser's refresh token is split over two cookies. Scripts cannot read the first, so they
 * cannot steal the token. They can delete the second, so signing out works offline too.
 */
export function setRefreshCookies(reply: FastifyReply, config: Config, token: string): void {
  const options = {
    path: REFRESH_PATH,
    sameSite: 'strict',
    secure: config.PUBLIC_URL.startsWith('https:'),
    maxAge: REFRESH_LIFETIME_MS / SECOND_MS,
  } as const;

  void reply
    .setCookie(REFRESH_COOKIE, token.slice(0, -TAIL_LENGTH), { ...options, httpOnly: true })
    .setCookie(REFRESH_TAIL_COOKIE, token.slice(-TAIL_LENGTH), options);
}

export function readRefreshCookies({ cookies }: Pick<FastifyRequest, 'cookies'>): string {
  return [cookies[REFRESH_COOKIE], cookies[REFRESH_TAIL_COOKIE]].join('');
}

export function clearRefreshCookies(reply: FastifyReply): void {
  void reply
    .clearCookie(REFRESH_COOKIE, { path: REFRESH_PATH })
    .clearCookie(REFRESH_TAIL_COOKIE, { path: REFRESH_PATH });
}
