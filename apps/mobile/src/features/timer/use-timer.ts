import type { TimerView } from '@focus/client';
import {
  isActive,
  runStateAt,
  SECOND_MS,
  timerFaceOf,
  type RunLog,
  type TimerFace,
} from '@focus/domain';
import { useEffect, useReducer } from 'react';
import { useStore } from 'zustand';

import { useDevice } from '../../data/app-context';

/** The run, for as long as it goes on or waits for the tap that starts its next cycle. */
export function currentTimerIn(view: TimerView | null): TimerView | null {
  if (!view) return null;
  const isWaiting = view.state.status === 'finished' && view.log.run.mode === 'pomodoro';
  return isActive(view.state) || isWaiting ? view : null;
}

/** It changes with each action and phase, and does not tick. */
export function useCurrentTimer(): TimerView | null {
  return useStore(useDevice().timer.view, currentTimerIn);
}

/** The status of the person's own timer, if it is on this card. Other cards' do not redraw it. */
export function useTimerStatusOn(cardId: string) {
  return useStore(useDevice().timer.view, (view) =>
    view?.log.run.cardId === cardId ? currentTimerIn(view)?.state.status : undefined,
  );
}

/** The face, renewed just as its digits change. Use it in the smallest component that shows it. */
export function useTickingFace(log: RunLog): TimerFace {
  const device = useDevice();
  const [, tick] = useReducer((count: number) => count + 1, 0);
  const state = runStateAt(log, device.now());

  useEffect(() => {
    if (state.status !== 'running') return;
    const timeout = setTimeout(tick, state.remainingMs % SECOND_MS || SECOND_MS);
    return () => clearTimeout(timeout);
  });

  return timerFaceOf(log.run, state);
}
