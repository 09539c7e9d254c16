import { SECOND_MS } from '@focus/domain';

const FIRST_DELAY_MS = SECOND_MS;
const LONGEST_DELAY_MS = 60 * SECOND_MS;

/** Calls `retry` after ever longer delays, spread so that devices do not all return at once. */
export function createBackOff(retry: () => void) {
  let delayMs = FIRST_DELAY_MS;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  return {
    schedule() {
      clearTimeout(timeout);
      timeout = setTimeout(retry, delayMs * (0.5 + Math.random() / 2));
      delayMs = Math.min(delayMs * 2, LONGEST_DELAY_MS);
    },
    reset() {
      clearTimeout(timeout);
      delayMs = FIRST_DELAY_MS;
    },
  };
}
