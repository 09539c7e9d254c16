import { DEFAULT_TIMER_SETTINGS, planPomodoro } from '../../src/index.ts';

/** A time such as 09:10 or 09:10:30 on the day of the run. */
export const at = (time: string) => new Date(`2027-03-11T${time}Z`).toISOString();

const action = (kind) => (time: string) => ({ kind, at: at(time) });
export const pause = action('pause');
export const resume = action('resume');
export const stop = action('stop');
export const end = action('end');

/** A run of 25 and 5 minutes that starts at 09:00. */
export const aRun = (actions = [], { nextStartedAt = null, ...run } = {}) => ({
  run: {
    id: 'run',
    userId: 'mara',
    boardId: 'storefront',
    cardId: 'checkout',
    task: 'Checkout flow',
    startedAt: at('09:00'),
    ...planPomodoro(DEFAULT_TIMER_SETTINGS, run.cycle ?? 1),
    ...run,
  },
  actions,
  nextStartedAt,
});
