import { serverForFile } from '../server-for-file.ts';
import { routeBodies } from './bodies.ts';
import { aBusiness } from './business.ts';
import { subjectOf, whoCan } from './chart.ts';
import { saveDatabase } from './saved-database.ts';

/** One server and one business for a test file. */
export async function businessForFile() {
  const server = await serverForFile();
  const business = await aBusiness(server);
  const bodies = await routeBodies(server, business);

  return {
    server,
    ...business,
    bodies,
    ...(await saveDatabase(server.services)),
    whoCan: (attempt) => whoCan(business.people, attempt),

    /** Calls a route as a chart names it, and resolves to the status. */
    async send(person, route: string, body = bodies[route]) {
      const [method, pattern] = subjectOf(route).split(' ');
      const path = pattern.replace(
        /(\w+)\/:id/,
        (_, table) => `${table}/${business.rows[table].id}`,
      );

      const response = await person.request(method, path, body);
      await response.arrayBuffer();
      return response.status;
    },
  };
}
