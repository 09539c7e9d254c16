import { InputError, type Instant } from '@focus/domain';

import type { DeviceAdapters } from './adapters.ts';
import { createApi, type Api } from './api/api.ts';
import { loadCorrectedClock } from './api/corrected-clock.ts';
import { loadDeviceState, type DeviceStateStore } from './device-state.ts';
import { createEmitter, type Emitter } from './emitter.ts';
import { commitChange } from './store/commit-change.ts';
import type { Edit } from './store/edits.ts';
import type { Query, Reader } from './store/query.ts';
import { openStore, type Store } from './store/store.ts';
import { createSync, type Sync } from './sync/sync.ts';
import { watchTimer, type TimerWatch } from './timer/watch-timer.ts';

/** One signed-in or signed-out device. Each feature's actions and queries work through it. */
export interface Device {
  adapters: DeviceAdapters;
  state: DeviceStateStore;
  store: Store;
  api: Api;
  sync: Sync;
  timer: TimerWatch;
  /** The present, corrected by the offset last measured against the server. */
  now: () => Instant;
  newId: () => string;
  read: <Result>(query: Query<Result>) => Promise<Result>;
  /**
   * Saves edits as one change and queues it. Where the edits depend on stored rows, pass a
   * function: it runs in the same transaction, and must read only through the reader it gets.
   * The label names the change under "Couldn't sync".
   */
  change: (
    label: string,
    edits: Edit[] | ((reader: Reader) => Edit[] | Promise<Edit[]>),
  ) => Promise<void>;
  /** Catches up after time has passed unseen: the app came to the front, or the network is back. */
  wake: () => Promise<void>;
  onWake: Emitter<void>['subscribe'];
  close: () => Promise<void>;
}

export async function openDevice(adapters: DeviceAdapters): Promise<Device> {
  const store = await openStore(adapters.database);
  const state = await loadDeviceState(store);
  const clock = await loadCorrectedClock(store, adapters.clock);
  const api = createApi({ adapters, store, state, clock });
  const sync = createSync({ adapters, store, state, api, clock });
  const timer = await watchTimer({ store, now: clock.now, reportError: adapters.reportError });
  const wakes = createEmitter();

  sync.start();

  return {
    adapters,
    state,
    store,
    api,
    sync,
    timer,
    now: clock.now,
    newId: adapters.newId,

    read: (query) => query.read({ db: store.db, userId: state.getState().account?.userId ?? '' }),

    async change(label, edits) {
      const { account } = state.getState();
      if (!account || account.isExpired) throw new InputError('Sign in again to make changes.');

      await store.write(async (tx) => {
        const reader = { db: tx.db, userId: account.userId };
        const list = Array.isArray(edits) ? edits : await edits(reader);
        await commitChange(tx, { id: adapters.newId(), now: clock.now(), label, edits: list });
      });
      sync.soon();
    },

    async wake() {
      sync.soon();
      await timer.refresh();
      wakes.emit();
    },
    onWake: wakes.subscribe,

    async close() {
      timer.stop();
      await sync.stop();
    },
  };
}
