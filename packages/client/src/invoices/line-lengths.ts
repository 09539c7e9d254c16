import type { Decimal } from '@focus/domain';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Watch } from '../store/query.ts';
import type { Db, DeviceTables } from '../store/schema.ts';

type Sessions = SelectQueryBuilder<DeviceTables, 'sessions', object>;

export const PRICED_TIME_TABLES = {
  sessions: true,
  project_terms: true,
  clients: true,
  person_rates: true,
} as const satisfies Watch;

/** Only owners have a project's terms, so on anyone else's device this leaves no sessions. */
export function withTerms(sessions: Sessions) {
  return sessions
    .innerJoin('project_terms', 'project_terms.id', 'sessions.projectId')
    .leftJoin('person_rates', (join) =>
      join
        .onRef('person_rates.projectId', '=', 'sessions.projectId')
        .onRef('person_rates.userId', '=', 'sessions.userId'),
    );
}

// Billed time keeps the terms of its invoice.
const currency = sql<string | null>`coalesce(invoices.currency, clients.currency)`;
const stepSec = sql`max(coalesce(invoices.incrementMin, clients.incrementMin, 0) * 60, 1)`;
const rate = sql<Decimal>`coalesce(
  invoices.billedRates ->> (sessions.projectId || ':' || sessions.userId),
  person_rates.hourlyRate, project_terms.hourlyRate, clients.defaultRate, '0')`;

/**
 * The length of every invoice line that the sessions would make, for each project and rate.
 * Totals over thousands of sessions are too slow to add up in JavaScript, so this groups them
 * as `timeLinesOf` does, and a test holds the two together. Time with no client has no currency.
 */
export async function readLineLengths(db: Db, sessions: Sessions) {
  const lines = withTerms(sessions)
    .leftJoin('clients', 'clients.id', 'project_terms.clientId')
    .leftJoin('invoices', 'invoices.id', 'sessions.invoiceId')
    .select([
      'sessions.projectId',
      currency.as('currency'),
      rate.as('rate'),
      sql`sum((durationSec + ${stepSec} - 1) / ${stepSec}) * ${stepSec}`.as('billedSec'),
    ])
    .groupBy(sql`sessions.projectId, coalesce(cardId, task), cast(rate as real), invoiceId`);

  const groups = await db
    .selectFrom(lines.as('lines'))
    .select(['projectId', 'currency', 'rate', sql<string>`group_concat(billedSec)`.as('list')])
    .groupBy(['projectId', 'currency', 'rate'])
    .execute();

  return groups.map(({ list, ...group }) => ({ ...group, lineSecs: list.split(',').map(Number) }));
}
