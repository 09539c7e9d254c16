import {
  PullRequest,
  PushRequest,
  SCHEMA_VERSION,
  STATUS_UPDATE_NEEDED,
  type ChangeResult,
  type PullReply,
  type PushReply,
} from '@focus/domain';

import { authenticate } from '../accounts/authenticate.ts';
import type { Feature } from '../feature.ts';
import type { App } from '../http/create-http-app.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { readableVersions } from './access.ts';
import { createChangeApplier } from './apply-change.ts';
import { liveRoute } from './live-route.ts';
import { createPageReader, PAGE_ROWS } from './pages.ts';

/** A device that synced before a restore gets only the new epoch, and starts over from that. */
const isFromEarlierEpoch = (sent: string | null, epoch: string) => sent !== null && sent !== epoch;

export async function syncRoutes(app: App, services: Services, features: Feature[]) {
  const applyChange = createChangeApplier(services, features);
  const readPage = await createPageReader(services);

  app.post(
    '/api/sync/push',
    { schema: { body: PushRequest } },
    async (request): Promise<PushReply> => {
      const { epoch, ...caller } = await authenticate(services, request);
      const changes = isFromEarlierEpoch(request.body.epoch, epoch) ? [] : request.body.changes;

      const results: ChangeResult[] = [];
      for (const change of changes) {
        if (change.schemaVersion !== SCHEMA_VERSION) {
          if (results.length > 0) break;
          throw new Refusal(STATUS_UPDATE_NEEDED, 'Update the app');
        }
        results.push(await applyChange(caller, change));
      }
      return { epoch, serverTime: services.now(), results };
    },
  );

  app.post('/api/sync/pull', { schema: { body: PullRequest } }, async (request, reply) => {
    const { epoch, userId } = await authenticate(services, request);
    const { cursors } = request.body;

    const versions = await readableVersions(services.pool, userId);
    const behind = isFromEarlierEpoch(request.body.epoch, epoch)
      ? []
      : Object.entries(versions).filter(([scope, version]) => version > (cursors[scope] ?? 0));

    const pages: string[] = [];
    let rowCount = 0;
    for (const [scope] of behind) {
      const page = await readPage(scope, cursors[scope] ?? 0);
      if (!page?.readerIds.includes(userId)) continue;

      pages.push(page.json);
      rowCount += page.rowCount;
      if (rowCount >= PAGE_ROWS) break;
    }

    // The pages are JSON already, so they are joined to the rest as text.
    const rest: Omit<PullReply, 'pages'> = { epoch, serverTime: services.now(), versions };
    return reply
      .type('application/json')
      .send(`{"pages":[${pages.join()}],${JSON.stringify(rest).slice(1)}`);
  });

  liveRoute(app, services, readPage);
}
