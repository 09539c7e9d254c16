import {
  msBetween,
  runStateAt,
  sessionOf,
  DAY_MS,
  type Instant,
  type RunLog,
  type RunState,
} from '@focus/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { setGuesses } from '../store/guesses.ts';
import { isAffected } from '../store/query.ts';
import type { Store } from '../store/store.ts';
import { createBackOff } from '../sync/back-off.ts';
import { latestRunLog, unsettledRunLogs } from './run-logs.ts';

/** The person's latest run, with its state as of its last action or change of phase. */
export interface TimerView {
  log: RunLog;
  state: RunState;
}

export interface TimerWatch {
  /** Null until there has been a run. It does not tick: read the time left from the log. */
  view: StoreApi<TimerView | null>;
  refresh: () => Promise<void>;
  stop: () => void;
}

/** Follows the runs, and saves each one's session on the device the moment that its focus ends. */
export async function watchTimer(parts: {
  store: Store;
  now: () => Instant;
  reportError: (error: unknown) => void;
}): Promise<TimerWatch> {
  const { store, now, reportError } = parts;
  const view = createStore<TimerView | null>(() => null);
  const refreshSoon = () => void refresh().catch(reportError);
  const retry = createBackOff(refreshSoon);

  let nextChange: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function refresh() {
    try {
      await catchUp();
      retry.reset();
    } catch (error) {
      if (!isStopped) retry.schedule();
      throw error;
    }
  }

  async function catchUp() {
    const latest = await store.write(async (tx) => {
      const at = now();
      const unsettled = await unsettledRunLogs(tx.db);
      await setGuesses(
        tx,
        'sessions',
        unsettled.flatMap((log) => sessionOf(log, at) ?? []),
      );

      const log = await latestRunLog(tx.db);
      return log ? { log, state: runStateAt(log, at) } : null;
    });
    view.setState(latest, true);

    clearTimeout(nextChange);
    if (latest?.state.changesAt && !isStopped) {
      // A timeout of more than 24 days would overflow and fire at once.
      nextChange = setTimeout(
        refreshSoon,
        Math.min(Math.max(msBetween(now(), latest.state.changesAt), 0), DAY_MS),
      );
    }
  }

  const unsubscribe = store.onWritten((written) => {
    if (isAffected({ runs: true, run_actions: true }, written)) refreshSoon();
  });
  await refresh();

  return {
    view,
    refresh,
    stop() {
      isStopped = true;
      retry.reset();
      clearTimeout(nextChange);
      unsubscribe();
    },
  };
}
