import { unbilledTime } from '../invoices/unbilled-time.ts';
import { query } from '../store/query.ts';

/** The unbilled seconds of each person on each project, with the rates that price them. */
export const pricedUnbilledTime = (filter: { clientId: string } | { projectId: string }) =>
  query({
    key: ['pricedUnbilledTime', filter],
    watch: { sessions: true, clients: true, project_terms: true, person_rates: true },
    async read(reader) {
      const { db } = reader;
      const unbilled = await unbilledTime(filter).read(reader);
      const clients = await db
        .selectFrom('clients')
        .select(['id', 'currency', 'defaultRate'])
        .execute();
      const allTerms = await db.selectFrom('project_terms').selectAll().execute();
      const personRates = await db.selectFrom('person_rates').selectAll().execute();

      return unbilled.map(({ projectId, userId, durationSec }) => {
        const terms = allTerms.find(({ id }) => id === projectId);
        const own = personRates.find(
          (rate) => rate.projectId === projectId && rate.userId === userId,
        );

        return {
          userId,
          durationSec,
          client: clients.find(({ id }) => id === terms?.clientId) ?? null,
          projectRate: terms?.hourlyRate ?? null,
          personRate: own?.hourlyRate ?? null,
        };
      });
    },
  });
