import { formatTimerDigits, SECOND_MS, type TimerNotice } from '@focus/domain';

import { scheduleAlarms } from './scheduled-alarms';
import type { Notifications, TimerDisplay } from './types';

/** On the web, the timer shows in the tab's title. Each phone has a file of its own. */
export function createTimerDisplay(notifications: Notifications): TimerDisplay {
  let restoreTitle: (() => void) | null = null;

  function show(notice: TimerNotice | null) {
    restoreTitle?.();
    restoreTitle = notice && takeOverTitle(notice);
  }

  return {
    listen: () => () => show(null),
    show: (notice) => Promise.resolve(show(notice)),
    setAlarms: (alarms) => scheduleAlarms(notifications, alarms),
  };
}

/** Returns the function that gives the title back to the screen that last set it. */
function takeOverTitle(notice: TimerNotice): () => void {
  const shownAtMs = Date.now();
  let screenTitle = document.title;
  let timerTitle: string | undefined;

  function draw() {
    if (document.title !== timerTitle) screenTitle = document.title;
    document.title = titleOf(notice, Date.now() - shownAtMs);
    timerTitle = document.title;
  }

  draw();
  const ticking = notice.isPaused ? undefined : setInterval(draw, SECOND_MS);
  const screenChanges = new MutationObserver(() => {
    if (document.title !== timerTitle) draw();
  });
  screenChanges.observe(document.head, { childList: true, subtree: true });

  return () => {
    clearInterval(ticking);
    screenChanges.disconnect();
    if (document.title === timerTitle) document.title = screenTitle;
  };
}

function titleOf(notice: TimerNotice, passedMs: number): string {
  if (notice.isPaused) return `${notice.digits} Paused · ${notice.title}`;

  const shownSec = notice.countsDown
    ? Math.ceil(Math.max(0, notice.remainingMs - passedMs) / SECOND_MS)
    : Math.floor((notice.elapsedMs + passedMs) / SECOND_MS);
  return `${formatTimerDigits(shownSec)} ${notice.phaseName} · ${notice.title}`;
}
