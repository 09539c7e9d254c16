import { PushRegistration } from '@focus/domain';

import { authenticate } from '../accounts/authenticate.ts';
import type { App } from '../http/create-http-app.ts';
import { notSignedIn } from '../http/refusal.ts';
import type { Services } from '../services.ts';

export function pushTokenRoutes(app: App, services: Services): void {
  app.post('/api/push/token', { schema: { body: PushRegistration } }, async (request) => {
    const { deviceId } = await authenticate(services, request);
    const { token, platform } = request.body;

    await services.db.transaction().execute(async (db) => {
      // Two requests from one device take turns.
      await db
        .selectFrom('devices')
        .select('id')
        .where('id', '=', deviceId)
        .forUpdate()
        .executeTakeFirstOrThrow(notSignedIn);

      await db.deleteFrom('device_tokens').where('deviceId', '=', deviceId).execute();
      // A phone that signed out offline still has its token on the earlier sign-in.
      await db
        .insertInto('device_tokens')
        .values({ deviceId, token, platform })
        .onConflict((conflict) => conflict.column('token').doUpdateSet({ deviceId, platform }))
        .execute();
    });
    return {};
  });
}
