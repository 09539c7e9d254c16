import { sumByCurrency, sumHours, sumMoney, sumTimeLines, type Client } from '@focus/domain';

import { clientList } from '../billing/clients.ts';
import { query, type Reader, type ResultOf } from '../store/query.ts';
import { PRICED_TIME_TABLES, readLineLengths } from './line-lengths.ts';
import { unbilledSessions } from './unbilled-time.ts';

export type ReadyToBill = ResultOf<typeof readyToBill>;

/** One project's unbilled time at one rate. */
type Part = Awaited<ReturnType<typeof readParts>>[number];

/** Each client's unbilled time, priced as its draft would be before tax. */
export const readyToBill = () =>
  query({
    key: ['readyToBill'],
    watch: { ...PRICED_TIME_TABLES, projects: true },
    async read(reader) {
      const parts = await readParts(reader);
      const partsOf = (clientId: string | null) =>
        parts.filter((part) => part.clientId === clientId);

      const clients = (await clientList().read(reader))
        .filter((client) => partsOf(client.id).length > 0)
        .map((client) => summaryOf(client, partsOf(client.id)));
      const withoutClient = partsOf(null).map(({ id, name, hours }) => ({ id, name, hours }));

      return {
        clients,
        totals: sumByCurrency(clients),
        hours: hoursOf(parts),
        /** The projects whose billable time cannot be billed until they have a client. */
        noClient: { projects: withoutClient, hours: hoursOf(withoutClient) },
      };
    },
  });

async function readParts({ db }: Reader) {
  const groups = await readLineLengths(db, unbilledSessions(db));
  const projects = await db
    .selectFrom('projects')
    .innerJoin('project_terms', 'project_terms.id', 'projects.id')
    .select(['projects.id', 'name', 'color', 'clientId'])
    .execute();
  const projectsById = new Map(projects.map((project) => [project.id, project]));

  return groups.flatMap(({ projectId, lineSecs, rate, currency }) => {
    const project = projectsById.get(projectId);
    return project ? { ...project, rate, ...sumTimeLines(lineSecs, rate, currency ?? '') } : [];
  });
}

function summaryOf({ id, name, currency }: Client, parts: Part[]) {
  const [first] = parts;
  const amounts = parts.map((part) => part.amount);

  return {
    id,
    name,
    currency,
    color: first?.color ?? null,
    hours: hoursOf(parts),
    /** Undefined where the time is at several rates. */
    rate: parts.every((part) => part.rate === first?.rate) ? first?.rate : undefined,
    amount: sumMoney(amounts, currency),
  };
}

const hoursOf = (parts: Pick<Part, 'hours'>[]) => sumHours(parts.map((part) => part.hours));
