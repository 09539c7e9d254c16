import { unbilledWithRates } from '../invoices/unbilled-time.ts';
import { query } from '../store/query.ts';

/** The unbilled seconds of each person on each project, with the rates that price them. */
export const pricedUnbilledTime = (filter: { clientId: string } | { projectId: string }) =>
  query({
    key: ['pricedUnbilledTime', filter],
    watch: { sessions: true, clients: true, project_terms: true, person_rates: true },
    async read({ db }) {
      const unbilled = await unbilledWithRates(db, filter)
        .select(({ fn }) => [
          'clientId',
          'sessions.userId',
          fn.sum<number>('durationSec').as('durationSec'),
        ])
        .groupBy(['sessions.projectId', 'sessions.userId'])
        .execute();
      const clients = await db
        .selectFrom('clients')
        .select(['id', 'currency', 'defaultRate'])
        .execute();

      return unbilled.map(({ clientId, ...time }) => ({
        ...time,
        client: clients.find(({ id }) => id === clientId) ?? null,
      }));
    },
  });
