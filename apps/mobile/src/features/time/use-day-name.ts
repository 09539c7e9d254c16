import { addDays, type Day } from '@focus/domain';

import { useFormat } from '../../data/use-format';
import { useToday } from '../../data/use-now';

/** Today, Yesterday, or the date, with its year if that is another one. */
export function useDayName() {
  const format = useFormat();
  const today = useToday();

  return (day: Day, style: 'short' | 'long') => {
    if (day === today) return 'Today';
    if (day === addDays(today, -1)) return 'Yesterday';
    return format.day(day, day.startsWith(today.slice(0, 4)) ? style : 'withYear');
  };
}
