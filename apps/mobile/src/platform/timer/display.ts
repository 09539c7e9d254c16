import { formatTimerDigits, SECOND_MS, type TimerNotice } from '@focus/domain';

import { scheduleAlarms } from './scheduled-alarms';
import type { Notifications, TimerDisplay } from './types';

/** On the web, the timer shows in the tab's title. Each phone has a file of its own. */
export function createTimerDisplay(notifications: Notifications): TimerDisplay {
  const appTitle = document.title;
  let ticking: ReturnType<typeof setInterval> | undefined;

  function show(notice: TimerNotice | null) {
    const shownAtMs = Date.now();
    const draw = () => {
      document.title = notice ? titleOf(notice, Date.now() - shownAtMs) : appTitle;
    };

    clearInterval(ticking);
    draw();
    if (notice && !notice.isPaused) ticking = setInterval(draw, SECOND_MS);
  }

  return {
    listen: () => () => clearInterval(ticking),
    show: (notice) => Promise.resolve(show(notice)),
    setAlarms: (alarms) => scheduleAlarms(notifications, alarms),
  };
}

function titleOf(notice: TimerNotice, passedMs: number): string {
  if (notice.isPaused) return `${notice.digits} Paused · ${notice.title}`;

  const shownSec = notice.countsDown
    ? Math.ceil(Math.max(0, notice.remainingMs - passedMs) / SECOND_MS)
    : Math.floor((notice.elapsedMs + passedMs) / SECOND_MS);
  return `${formatTimerDigits(shownSec)} ${notice.phaseName} · ${notice.title}`;
}
