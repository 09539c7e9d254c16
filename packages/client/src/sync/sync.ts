import { STATUS_UPDATE_NEEDED, type Alert, type LiveMessage } from '@focus/domain';

import type { DeviceAdapters } from '../adapters.ts';
import type { Api } from '../api/api.ts';
import type { CorrectedClock } from '../api/corrected-clock.ts';
import { ApiError, hasStatus, OfflineError } from '../api/errors.ts';
import { saveAccount, type DeviceStateStore } from '../device-state.ts';
import { createEmitter, type Emitter } from '../emitter.ts';
import type { Store } from '../store/store.ts';
import { applyPage } from './apply-page.ts';
import { createBackOff } from './back-off.ts';
import { isBehind, readCursors } from './cursors.ts';
import { readEpoch } from './epoch.ts';
import { openLiveSocket } from './live-socket.ts';
import { pullOnce } from './pull.ts';
import { pushOutbox } from './push.ts';
import { retryRefusedReplays } from './retry-replays.ts';

export interface Sync {
  /** Pushes and pulls until the device and the server agree. Rejects if that fails. */
  now: () => Promise<void>;
  /** The same in the background, tried again until it works. */
  soon: () => void;
  start: () => void;
  /** Resolves once sync will write nothing more. */
  stop: () => Promise<void>;
  /** Gets the reason, after the change has been reverted. */
  onRefused: Emitter<string>['subscribe'];
  onAlert: Emitter<Alert>['subscribe'];
}

export function createSync(parts: {
  adapters: DeviceAdapters;
  store: Store;
  state: DeviceStateStore;
  api: Api;
  clock: CorrectedClock;
}): Sync {
  const { adapters, store, state, api, clock } = parts;
  const refusals = createEmitter<string>();
  const alerts = createEmitter<Alert>();
  const roundRetry = createBackOff(soon);
  const socketRetry = createBackOff(soon);
  const retryReplays = () =>
    retryRefusedReplays(store, { now: clock.now(), newId: adapters.newId });

  let running: AbortController | undefined;
  let closeSocket: (() => void) | undefined;
  let lastTurn: Promise<unknown> = Promise.resolve();
  let nextRound: Promise<void> | undefined;

  /** Rounds and live messages take turns, so that an older reply never undoes a newer page. */
  function inTurn(work: (signal: AbortSignal) => Promise<void>): Promise<void> {
    const signal = running?.signal;
    const turn = lastTurn.then(() => {
      if (!signal || signal.aborted) throw new OfflineError();
      return work(signal);
    });

    lastTurn = turn.catch((error: unknown) => {
      if (signal && !signal.aborted) handleFailure(error);
    });
    return turn;
  }

  function handleFailure(error: unknown) {
    if (!(error instanceof OfflineError || error instanceof ApiError)) adapters.reportError(error);
    state.setState({
      connection: hasStatus(error, STATUS_UPDATE_NEEDED) ? 'updateNeeded' : 'offline',
    });
    roundRetry.schedule();
  }

  /** Callers share the next round. One that is under way may already have missed their change. */
  function now(): Promise<void> {
    if (!running) return Promise.reject(new OfflineError());

    nextRound ??= inTurn((signal) => {
      nextRound = undefined;
      return runRound(signal);
    });
    return nextRound;
  }

  function soon() {
    const { account } = state.getState();
    // `inTurn` handles a failure.
    if (running && account && !account.isExpired) void now();
  }

  async function runRound(signal: AbortSignal) {
    await retryReplays();

    // Pushing between pages keeps a timer from waiting behind a long download.
    do await push(signal);
    while (!(await pullOnce({ store, state, api, signal })));

    const { account } = state.getState();
    if (account && !account.isLoaded) await saveAccount(parts, { ...account, isLoaded: true });
    state.setState({ connection: 'online' });
    roundRetry.reset();

    const accessToken = await api.getAccessToken();
    if (!signal.aborted)
      closeSocket ??= openLiveSocket({ adapters, accessToken, onMessage, onLost });
  }

  async function push(signal: AbortSignal) {
    const onBacklog = (backlogCount: number) => state.setState({ backlogCount });
    try {
      await pushOutbox({ store, api, signal, onRefused: refusals.emit, onBacklog });
    } finally {
      onBacklog(0);
    }
  }

  function onMessage(message: LiveMessage) {
    socketRetry.reset();
    void inTurn(async () => {
      const isCaughtUp = await take(message);
      if (!isCaughtUp) soon();
    });
  }

  async function take(message: LiveMessage): Promise<boolean> {
    switch (message.type) {
      case 'page':
        return store.write((tx) => applyPage(tx, message.page));
      case 'heartbeat':
        return (
          message.epoch === (await readEpoch(store.db)) &&
          !isBehind(await readCursors(store.db), message.versions) &&
          !(await retryReplays())
        );
      case 'accessChanged':
        return false;
      default:
        alerts.emit(message);
        return true;
    }
  }

  function onLost() {
    closeSocket = undefined;
    socketRetry.schedule();
  }

  return {
    now,
    soon,
    start() {
      running ??= new AbortController();
      soon();
    },
    async stop() {
      running?.abort();
      closeSocket?.();
      running = closeSocket = nextRound = undefined;
      roundRetry.reset();
      socketRetry.reset();
      await lastTurn;
      state.setState({ pulledPercent: 0 });
    },
    onRefused: refusals.subscribe,
    onAlert: alerts.subscribe,
  };
}
