import { sql } from 'kysely';

import { query, rowsWhere } from '../store/query.ts';
import { findRow } from '../store/rows.ts';
import type { Db } from '../store/schema.ts';

/**
 * Every project on the device, archived ones too, by name. Only an owner has a project's client
 * and rate. Someone who has left its boards still reads its name, but `isOpenToMe` is false.
 */
export const projectList = () =>
  query({
    key: ['projectList'],
    watch: { projects: true, project_terms: true, clients: true, boards: true },
    read: ({ db }) =>
      db
        .selectFrom('projects')
        .leftJoin('project_terms as terms', 'terms.id', 'projects.id')
        .leftJoin('clients', 'clients.id', 'terms.clientId')
        .selectAll('projects')
        .select([
          'terms.clientId',
          'terms.hourlyRate',
          'clients.name as clientName',
          'clients.defaultRate as clientRate',
          'clients.currency',
          sql<boolean>`terms.id is not null`.as('isOwned'),
          sql<boolean>`terms.id is not null or projects.id in (select projectId from boards)`.as(
            'isOpenToMe',
          ),
        ])
        .orderBy(sql`projects.name collate nocase`)
        .execute(),
  });

/** A project with its terms, and the people who can have a rate on it. Null for all but owners. */
export const ownedProject = (projectId: string) =>
  query({
    key: ['ownedProject', projectId],
    watch: {
      projects: rowsWhere((project) => project.id === projectId),
      project_terms: rowsWhere((terms) => terms.id === projectId),
      person_rates: rowsWhere((rate) => rate.projectId === projectId),
      boards: true,
      members: true,
      owners: true,
      people: true,
    },
    async read({ db }) {
      const project = await findRow(db, 'projects', projectId);
      const terms = await findRow(db, 'project_terms', projectId);
      if (!project || !terms) return null;

      const people = await peopleFor(db, project);
      const personRates = Object.fromEntries(people.map((one) => [one.userId, one.hourlyRate]));
      return { ...project, ...terms, people, personRates };
    },
  });

/** The workspace's owners, everyone with time in it, and the members of the project's boards. */
function peopleFor(db: Db, project: { id: string; workspaceId: string }) {
  const inWorkspace = (table: 'owners' | 'people') =>
    db
      .selectFrom(table)
      .select(['userId', 'displayName'])
      .where('workspaceId', '=', project.workspaceId);
  const onBoards = db
    .selectFrom('members')
    .innerJoin('boards', 'boards.id', 'members.boardId')
    .select(['userId', 'displayName'])
    .where('boards.projectId', '=', project.id);

  return db
    .selectFrom(inWorkspace('owners').union(inWorkspace('people')).union(onBoards).as('person'))
    .leftJoin('person_rates as rate', (join) =>
      join.onRef('rate.userId', '=', 'person.userId').on('rate.projectId', '=', project.id),
    )
    .select(['person.userId', 'person.displayName', 'rate.hourlyRate'])
    .groupBy('person.userId')
    .orderBy(sql`displayName collate nocase`)
    .execute();
}
