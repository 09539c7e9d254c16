import { profile } from '@focus/client';
import { addDays, dayOf, instantAt, msBetween, type Day, type Instant } from '@focus/domain';
import { useEffect, useReducer, useState } from 'react';

import { useDevice } from './app-context';
import { useQuery } from './use-query';

/** The present, renewed at this interval. Use it in the smallest component that shows it. */
export function useNow(intervalMs: number): Instant {
  const device = useDevice();
  const [now, setNow] = useState(device.now);

  useEffect(() => {
    const tick = () => setNow(device.now());
    const interval = setInterval(tick, intervalMs);
    const unsubscribe = device.onWake(tick);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [device, intervalMs]);

  return now;
}

/** The account's time zone. The signed-in screens render only once it has been read. */
export function useTimeZone(): string {
  return useQuery(profile())?.timeZone ?? 'UTC';
}

/** The user's day, which turns over at their midnight. */
export function useToday(): Day {
  const device = useDevice();
  const timeZone = useTimeZone();
  const [checks, check] = useReducer((count: number) => count + 1, 0);
  const today = dayOf(device.now(), timeZone);

  useEffect(() => {
    const midnight = instantAt(addDays(today, 1), '00:00', timeZone);
    const timeout = setTimeout(check, msBetween(device.now(), midnight));
    const unsubscribe = device.onWake(check);
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [device, timeZone, today, checks]);

  return today;
}
