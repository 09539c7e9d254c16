import type { Client, Decimal } from '@focus/domain';
import { sql } from 'kysely';

import type { Watch } from '../store/query.ts';
import type { Db } from '../store/schema.ts';
import type { Sessions } from '../time/sessions-matching.ts';

interface Group {
  projectId: string;
  /** Null for time with no client. */
  currency: string | null;
  rate: Decimal;
}

export const PRICED_TIME_TABLES = {
  sessions: true,
  project_terms: true,
  clients: true,
  person_rates: true,
} as const satisfies Watch;

const STEP_SEC: Record<Client['incrementMin'], number> = { 0: 1, 6: 360, 15: 900, 30: 1800 };
const STEPS = Object.entries(STEP_SEC);

// Summing for every increment, and picking one afterwards, spares a join for each session.
const sumsByIncrement = STEPS.map(([incrementMin, stepSec]) =>
  sql.raw(`sum((durationSec + ${stepSec - 1}) / ${stepSec}) * ${stepSec}`).as(`by${incrementMin}`),
);
const pickSum = sql.raw(STEPS.map(([min]) => `when ${min} then by${min}`).join(' '));

/**
 * The length of every invoice line that the sessions would make, for each project and rate.
 * Thousands of sessions are too slow to add up in JavaScript, so this groups them as
 * `timeLinesOf` does, and a test holds the two together. Billed time keeps its invoice's terms.
 * Only owners have a project's terms, so anyone else gets nothing.
 */
export async function readLineLengths(db: Db, sessions: Sessions) {
  const work = sessions
    .select(['projectId', sql`coalesce(cardId, task)`.as('taskId'), 'userId', 'invoiceId'])
    .select(sumsByIncrement)
    .groupBy(['projectId', 'taskId', 'userId', 'invoiceId']);

  const { rows } = await sql<Group & { list: string }>`
    with lines as (
      select
        work.projectId,
        coalesce(invoices.currency, clients.currency) as currency,
        coalesce(
          invoices.billedRates ->> (work.projectId || ':' || work.userId),
          person_rates.hourlyRate, project_terms.hourlyRate, clients.defaultRate, '0'
        ) as rate,
        sum(case coalesce(invoices.incrementMin, clients.incrementMin, 0) ${pickSum} end) as billedSec
      from ${work} as work
      cross join project_terms on project_terms.id = work.projectId
      left join clients on clients.id = project_terms.clientId
      left join invoices on invoices.id = work.invoiceId
      left join person_rates using (projectId, userId)
      group by work.projectId, taskId, invoiceId, cast(rate as real)
    )
    select projectId, currency, rate, group_concat(billedSec) as list from lines
    group by projectId, currency, rate
  `.execute(db);

  return rows.map(({ list, ...group }) => ({ ...group, lineSecs: list.split(',').map(Number) }));
}
