import type { TimerView } from '@focus/client';
import { createStore } from 'zustand/vanilla';

interface TimerUi {
  /** The run that a start would end, while the user is being asked about it. */
  replacing: { timer: TimerView; answer: (mayReplace: boolean) => void } | null;
  boardOnScreen: string | null;
  /** The ongoing notification was tapped, perhaps before there was any screen. */
  shouldOpenTimer: boolean;
}

/** What screens and the timer's service leave for `TimerHost`, which stands outside them all. */
export const timerUi = createStore<TimerUi>(() => ({
  replacing: null,
  boardOnScreen: null,
  shouldOpenTimer: false,
}));
