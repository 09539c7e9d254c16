import { addDays, boundsOf, type Day } from '@focus/domain';

import { dueCards } from '../boards/due-cards.ts';
import { query, rowsWhere } from '../store/query.ts';
import { timesheetTotals } from '../time/timesheet-queries.ts';

/** The open cards that are due by today on any board, and the person's own time of yesterday. */
export function dailyBrief(today: Day, timeZone: string) {
  const due = dueCards({ from: null, to: today });
  const range = { from: addDays(today, -1), to: addDays(today, -1) };
  const { start, end } = boundsOf(range, timeZone);

  return query({
    key: ['dailyBrief', today, timeZone],
    watch: {
      ...due.watch,
      sessions: rowsWhere((session) => session.start >= start && session.start < end),
    },
    async read(reader) {
      const cards = await due.read(reader);

      return {
        overdue: cards.filter((card) => card.dueDate < today),
        dueToday: cards.filter((card) => card.dueDate === today),
        yesterday: await timesheetTotals({ range, timeZone, userId: reader.userId }).read(reader),
      };
    },
  });
}
