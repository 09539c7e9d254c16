import { toInstant, type Clock, type Instant } from '@focus/domain';

import { readValue, writeValue } from '../store/device-values.ts';
import type { Store } from '../store/store.ts';

const TOLERANCE_MS = 250;

export type CorrectedClock = Awaited<ReturnType<typeof loadCorrectedClock>>;

/** The device's clock, plus the offset last measured against the server. */
export async function loadCorrectedClock(store: Store, clock: Clock) {
  let offsetMs = (await readValue<number>(store.db, 'clockOffsetMs')) ?? 0;

  return {
    now: (): Instant => toInstant(clock.now() + offsetMs),

    /** The server read its clock during the request. The offset moves only if that disproves it. */
    async measure<Reply extends { serverTime: Instant }>(
      send: () => Promise<Reply>,
    ): Promise<Reply> {
      const sentAtMs = clock.now();
      const reply = await send();
      const serverMs = Date.parse(reply.serverTime);

      const leastMs = serverMs - clock.now();
      const mostMs = serverMs - sentAtMs;
      if (offsetMs < leastMs - TOLERANCE_MS || offsetMs > mostMs + TOLERANCE_MS) {
        const measuredMs = Math.round((leastMs + mostMs) / 2);
        await store.write((tx) => writeValue(tx, 'clockOffsetMs', measuredMs));
        offsetMs = measuredMs;
      }
      return reply;
    },
  };
}
