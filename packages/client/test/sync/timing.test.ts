import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { readJson, sendRequest } from '../../src/api/send-request.ts';
import { OfflineError } from '../../src/index.ts';
import { createBackOff } from '../../src/sync/back-off.ts';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

const neverAnswer = (_url, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

test('a request with no answer gives up after ten seconds', async () => {
  const request = sendRequest({ apiUrl: '', fetch: neverAnswer }, { path: '/' }, readJson);

  vi.advanceTimersToNextTimer();

  await expect(request).rejects.toThrow(OfflineError);
  expect(Date.now()).toBe(10_000);
});

test('the wait before a retry doubles, up to a minute', () => {
  vi.spyOn(Math, 'random').mockReturnValue(1);
  const retrySeconds: number[] = [];
  const backOff = createBackOff(() => retrySeconds.push(Date.now() / 1000));

  for (let failures = 0; failures < 8; failures++) {
    backOff.schedule();
    vi.advanceTimersToNextTimer();
  }

  expect(retrySeconds).toEqual([1, 3, 7, 15, 31, 63, 123, 183]);
});
