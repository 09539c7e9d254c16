import { sumByCurrency, sumTimeLines } from '@focus/domain';

import { query } from '../store/query.ts';
import { filteredSessions, type TimesheetFilter } from '../time/timesheet-filter.ts';
import { PRICED_TIME_TABLES, readLineLengths } from './line-lengths.ts';

/** What a timesheet's billable time is worth, in each currency. Only an owner's device knows. */
export const billableAmounts = (filter: TimesheetFilter) =>
  query({
    key: ['billableAmounts', filter],
    watch: { ...PRICED_TIME_TABLES, invoices: true },
    async read({ db }) {
      const sessions = filteredSessions(db, filter).where('sessions.isBillable', '=', true);
      const groups = await readLineLengths(db, sessions);

      return sumByCurrency(
        groups.flatMap(({ currency, rate, lineSecs }) =>
          currency ? { currency, ...sumTimeLines(lineSecs, rate, currency) } : [],
        ),
      );
    },
  });
