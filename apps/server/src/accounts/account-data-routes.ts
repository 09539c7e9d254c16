import { DAY_MS, DeleteAccountRequest } from '@focus/domain';

import type { App } from '../http/create-http-app.ts';
import type { Services } from '../services.ts';
import { takeAllowance } from './allowances.ts';
import { authenticate } from './authenticate.ts';
import { deleteAccount } from './delete-account.ts';
import { exportAccount } from './export-account.ts';
import { findLostBoards } from './lost-boards.ts';

const EXPORTS = {
  kind: 'export',
  limit: 20,
  periodMs: DAY_MS,
  message: 'That is too many exports for one day.',
};

export function accountDataRoutes(app: App, services: Services): void {
  // The ZIP stores its files as they are, so it is compressed on the way.
  app.post('/api/account/export', { compress: { customTypes: /zip/ } }, async (request, reply) => {
    const { userId } = await authenticate(services, request);
    await takeAllowance({ db: services.db, now: services.now() }, { ...EXPORTS, holder: userId });
    return reply.type('application/zip').send(exportAccount(services, userId));
  });

  app.get('/api/account/lost-boards', async (request) => {
    const { userId } = await authenticate(services, request);
    return findLostBoards(services.db, userId);
  });

  app.post('/api/account/delete', { schema: { body: DeleteAccountRequest } }, async (request) => {
    const { userId } = await authenticate(services, request);
    await deleteAccount(services, userId, request.body);
    return {};
  });
}
