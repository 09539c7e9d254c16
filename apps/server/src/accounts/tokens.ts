import { DAY_MS, MINUTE_MS } from '@focus/domain';
import { errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';

import type { Dependencies } from '../dependencies.ts';
import { notSignedIn } from '../http/refusal.ts';
import type { Caller } from './authenticate.ts';

const ACCESS_LIFETIME_MS = 15 * MINUTE_MS;
export const REFRESH_LIFETIME_MS = 365 * DAY_MS;

const Claims = z.object({ sub: z.string(), deviceId: z.string(), generation: z.number() });

/** A device's refresh tokens are numbered, and using one earns the next. */
export interface Grant extends Caller {
  generation: number;
}

export type Tokens = Awaited<ReturnType<typeof createTokens>>;

export async function createTokens({ config, clock }: Dependencies) {
  const key = await crypto.subtle.importKey(
    'raw',
    Buffer.from(config.TOKEN_SECRET),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  function sign({ userId, deviceId, generation }: Grant, audience: string, lifetimeMs: number) {
    return new SignJWT({ deviceId, generation })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(userId)
      .setAudience(audience)
      .setExpirationTime(new Date(clock.now() + lifetimeMs))
      .sign(key);
  }

  async function read(token: string, audience: string): Promise<Grant> {
    try {
      const options = { audience, algorithms: ['HS256'], currentDate: new Date(clock.now()) };
      const { payload } = await jwtVerify(token, key, options);
      const { sub: userId, ...claims } = Claims.parse(payload);
      return { userId, ...claims };
    } catch (error) {
      throw error instanceof errors.JOSEError ? notSignedIn() : error;
    }
  }

  return {
    issue: async (grant: Grant) => ({
      accessToken: await sign(grant, 'access', ACCESS_LIFETIME_MS),
      refreshToken: await sign(grant, 'refresh', REFRESH_LIFETIME_MS),
    }),
    readAccessToken: (token: string) => read(token, 'access'),
    readRefreshToken: (token: string) => read(token, 'refresh'),
  };
}
