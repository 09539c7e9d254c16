/** A Thursday, 10:00 in Berlin. */
export const TEST_START = '2027-03-11T09:00:00.000Z';

export const seconds = (count: number) => count * 1000;
export const minutes = (count: number) => seconds(count * 60);
export const hours = (count: number) => minutes(count * 60);
export const days = (count: number) => hours(count * 24);

/** Stands still until a test moves it. */
export function createTestClock() {
  let nowMs = Date.parse(TEST_START);
  return { now: () => nowMs, set: (epochMs: number) => void (nowMs = epochMs) };
}
