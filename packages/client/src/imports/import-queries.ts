import { comparableName, createProjectFinder, type ImportedProject } from '@focus/domain';

import { query } from '../store/query.ts';

export const pastImports = () =>
  query({
    key: ['pastImports'],
    watch: { imports: true },
    read: ({ db }) =>
      db.selectFrom('imports').selectAll().orderBy('createdAt', 'desc').orderBy('id').execute(),
  });

/** Which of a file's projects, and of their clients, the workspace does not have yet. */
export const newInImport = (workspaceId: string, fileProjects: ImportedProject[]) =>
  query({
    key: ['newInImport', workspaceId, fileProjects],
    watch: { projects: true, project_terms: true, clients: true },
    async read({ db }) {
      const knownProjects = await db
        .selectFrom('projects')
        .innerJoin('project_terms', 'project_terms.id', 'projects.id')
        .leftJoin('clients', 'clients.id', 'project_terms.clientId')
        .select(['projects.name as project', 'clients.name as client'])
        .where('projects.workspaceId', '=', workspaceId)
        .execute();
      const knownClients = await db
        .selectFrom('clients')
        .select('name')
        .where('workspaceId', '=', workspaceId)
        .execute();

      const findProject = createProjectFinder(knownProjects);
      const projects = fileProjects.filter((project) => !findProject(project));

      const clients = new Map<
        string,
        Pick<ImportedProject, 'rate' | 'currency'> & { name: string }
      >();
      for (const { client: name, clientRate: rate, currency } of projects) {
        if (name) clients.set(comparableName(name), { name, rate, currency });
      }
      for (const { name } of knownClients) clients.delete(comparableName(name));

      return { projects, clients: [...clients.values()] };
    },
  });
