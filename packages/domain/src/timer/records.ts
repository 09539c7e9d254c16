import { Id, Instant, Title, type, wholeNumber } from '../fields.ts';
import { syncedTable } from '../sync/synced-table.ts';

export const STOPWATCH_LIMIT_SEC = 8 * 3600;

/** One row for each person, with their id. */
export const TimerSettings = type({
  id: Id,
  focusMin: wholeNumber(1, 240),
  shortBreakMin: wholeNumber(1, 120),
  longBreakMin: wholeNumber(1, 120),
  longBreakEvery: wholeNumber(1, 12),
});
export type TimerSettings = typeof TimerSettings.infer;

export const DEFAULT_TIMER_SETTINGS = {
  focusMin: 25,
  shortBreakMin: 5,
  longBreakMin: 15,
  longBreakEvery: 4,
};

/** One person's one focus phase and the break after it. Its session has the same id. */
export const Run = type({
  id: Id,
  userId: Id,
  workspaceId: Id,
  projectId: Id,
  boardId: Id,
  cardId: Id,
  task: Title,
  isBillable: 'boolean',
  mode: "'pomodoro' | 'stopwatch'",
  startedAt: Instant,
  focusSec: wholeNumber(1, STOPWATCH_LIMIT_SEC),
  breakSec: wholeNumber(0, 2 * 3600),
  cycle: wholeNumber(1, 1_000_000),
  longBreakEvery: wholeNumber(1, 12),
  /** Set by the server once the focus is over and it has written the session, if there is one. */
  isSettled: 'boolean',
});
export type Run = typeof Run.infer;

/** Added to a run and never changed. */
export const RunAction = type({
  id: Id,
  userId: Id,
  runId: Id,
  /** An `end` is a stopwatch's real end, given afterwards: a stop that also lifts its limit. */
  kind: "'pause' | 'resume' | 'stop' | 'end'",
  at: Instant,
});
export type RunAction = typeof RunAction.infer;

/** Someone whose timer is running on one of the board's cards. Only the server writes it. */
export const Timing = type({
  /** Not the run's: that also names a session, which is no business of other members. */
  id: Id,
  /** In the past during the break. */
  focusEndsAt: Instant,
}).merge(
  Run.pick(
    'boardId',
    'cardId',
    'userId',
    'mode',
    'startedAt',
    'breakSec',
    'cycle',
    'longBreakEvery',
  ),
);
export type Timing = typeof Timing.infer;

export const timerTables = {
  timer_settings: syncedTable(TimerSettings, { scope: ['user', 'id'] }),
  runs: syncedTable(Run, { scope: ['user', 'userId'] }),
  run_actions: syncedTable(RunAction, { scope: ['user', 'userId'] }),
  timings: syncedTable(Timing, { scope: ['board', 'boardId'] }),
};
