import {
  CodeRequest,
  CodeSignIn,
  OTHER_PERSON,
  PasskeySignIn,
  REFRESH_PATH,
  RefreshRequest,
  type SignInReply,
  type SignInRequest,
  type User,
} from '@focus/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { App } from '../http/create-http-app.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { authenticate } from './authenticate.ts';
import { findAccount, findOrCreateAccount } from './create-account.ts';
import { renewGrant, signInDevice, signOutDevice } from './devices.ts';
import { passkeyRequestOptions, verifyPasskeyProof } from './passkeys.ts';
import { clearRefreshCookies, readRefreshCookies } from './refresh-cookies.ts';
import { checkCode, sendCode, spendCode } from './sign-in-codes.ts';
import { limitRequestsFrom } from './sign-in-limits.ts';
import { replyWithTokens } from './token-reply.ts';

export function signInRoutes(app: App, services: Services): void {
  const onRequest = (request: FastifyRequest) => limitRequestsFrom(services, request);

  async function welcome(
    reply: FastifyReply,
    user: Pick<User, 'id' | 'email'>,
    { device }: SignInRequest,
  ): Promise<SignInReply> {
    const grant = await signInDevice(services, user.id, device);
    const tokens = await replyWithTokens(services, reply, {
      ...grant,
      refreshTokenIn: device.refreshTokenIn,
    });
    return { ...tokens, userId: user.id, email: user.email, deviceId: grant.deviceId };
  }

  app.post('/api/auth/code', { onRequest, schema: { body: CodeRequest } }, async ({ body }) => {
    await sendCode(services, body.email);
    return {};
  });

  app.post(
    '/api/auth/sign-in',
    { onRequest, schema: { body: CodeSignIn } },
    async ({ body }, reply) => {
      await checkCode(services, body);
      requireExpectedPerson(body, await findAccount(services.db, body.email));
      await spendCode(services, body);

      const user = await findOrCreateAccount(services, body.email, body.device.timeZone);
      return welcome(reply, user, body);
    },
  );

  app.post('/api/auth/passkey/options', { onRequest }, () => passkeyRequestOptions(services));

  app.post(
    '/api/auth/passkey',
    { onRequest, schema: { body: PasskeySignIn } },
    async ({ body }, reply) => {
      const user = await verifyPasskeyProof(services, body.passkey);
      requireExpectedPerson(body, user);
      return welcome(reply, user, body);
    },
  );

  app.post(REFRESH_PATH, { schema: { body: RefreshRequest } }, async (request, reply) => {
    const sentToken = request.body.refreshToken;
    const token = sentToken ?? readRefreshCookies(request);

    const grant = await renewGrant(services, await services.tokens.readRefreshToken(token));
    return replyWithTokens(services, reply, {
      ...grant,
      refreshTokenIn: sentToken ? 'body' : 'cookie',
    });
  });

  app.post('/api/auth/sign-out', async (request, reply) => {
    await signOutDevice(services, await authenticate(services, request));
    clearRefreshCookies(reply);
    return {};
  });
}

function requireExpectedPerson({ onlyAs }: SignInRequest, user: Pick<User, 'id'> | undefined) {
  if (onlyAs !== undefined && onlyAs !== user?.id) {
    throw new Refusal(409, 'This device has unsent changes from another account.', OTHER_PERSON);
  }
}
