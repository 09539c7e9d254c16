import { dayOf, type Instant } from '@focus/domain';

import { useFormat } from '../../data/use-format';
import { useTimeZone, useToday } from '../../data/use-now';

/** Names an instant's day, as "today" or "11 Mar 2027". */
export function useDayLabel() {
  const format = useFormat();
  const timeZone = useTimeZone();
  const today = useToday();

  return (instant: Instant) => {
    const day = dayOf(instant, timeZone);
    return day === today ? 'today' : format.day(day, 'withYear');
  };
}
