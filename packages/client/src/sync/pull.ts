import type { PullReply } from '@focus/domain';

import type { Api } from '../api/api.ts';
import type { DeviceStateStore } from '../device-state.ts';
import { takeOffWrites } from '../store/overlay.ts';
import { listOf } from '../store/sqlite.ts';
import type { Store } from '../store/store.ts';
import { applyPage, dropScope } from './apply-page.ts';
import { isBehind, percentHeld, readCursors } from './cursors.ts';
import { noticeRestore, readEpoch } from './epoch.ts';

/** Asks the server once for what is new. Returns true when the device has caught up. */
export async function pullOnce({
  store,
  state,
  api,
  signal,
}: {
  store: Store;
  state: DeviceStateStore;
  api: Api;
  signal: AbortSignal;
}) {
  const epoch = await readEpoch(store.db);
  const cursors = await readCursors(store.db);

  const reply = await api.callTimed<PullReply>({
    path: '/api/sync/pull',
    body: { epoch, cursors },
    signal,
  });
  if (await noticeRestore(store, { sent: epoch, received: reply.epoch })) return false;

  const held = await store.write(async (tx) => {
    for (const page of reply.pages) await applyPage(tx, page);

    // A board that the device has yet to push has no cursor, so it is never dropped.
    for (const scope of Object.keys(cursors)) {
      if (!(scope in reply.versions)) await dropScope(tx, scope);
    }
    await takeOffWrites(tx, (write) =>
      write('acceptedVersion', 'is not', null).and(
        'scope',
        'not in',
        listOf(Object.keys(reply.versions)),
      ),
    );
    return readCursors(tx.db);
  });

  state.setState({ pulledPercent: percentHeld(held, reply.versions) });
  return !reply.pages.some((page) => page.hasMore) && !isBehind(held, reply.versions);
}
