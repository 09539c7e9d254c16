import { CodeRequest, CodeSignIn, RefreshRequest, type SignInReply } from '@focus/domain';

import type { App } from '../http/create-http-app.ts';
import type { Services } from '../services.ts';
import { authenticate } from './authenticate.ts';
import { findOrCreateAccount } from './create-account.ts';
import { renewGrant, signInDevice, signOutDevice } from './devices.ts';
import { redeemCode, sendCode } from './sign-in-codes.ts';
import { REFRESH_COOKIE, REFRESH_PATH, replyWithTokens } from './token-reply.ts';

export function signInRoutes(app: App, services: Services): void {
  app.post('/api/auth/code', { schema: { body: CodeRequest } }, async (request) => {
    await sendCode(services, request.body.email);
    return {};
  });

  app.post(
    '/api/auth/sign-in',
    { schema: { body: CodeSignIn } },
    async (request, reply): Promise<SignInReply> => {
      const { email, code, device } = request.body;
      await redeemCode(services, email, code);

      const user = await findOrCreateAccount(services, email, device.timeZone);
      const grant = await signInDevice(services, user.id, device.name);
      const tokens = await replyWithTokens(services, reply, {
        ...grant,
        refreshTokenIn: device.refreshTokenIn,
      });
      return { ...tokens, userId: user.id, email, deviceId: grant.deviceId };
    },
  );

  app.post(REFRESH_PATH, { schema: { body: RefreshRequest } }, async (request, reply) => {
    const sentToken = request.body.refreshToken;
    const token = sentToken ?? request.cookies[REFRESH_COOKIE] ?? '';

    const grant = await renewGrant(services, await services.tokens.readRefreshToken(token));
    return replyWithTokens(services, reply, {
      ...grant,
      refreshTokenIn: sentToken ? 'body' : 'cookie',
    });
  });

  app.post('/api/auth/sign-out', async (request, reply) => {
    await signOutDevice(services, await authenticate(services, request));
    return reply.clearCookie(REFRESH_COOKIE, { path: REFRESH_PATH }).send({});
  });
}
