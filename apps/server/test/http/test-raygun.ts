import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

export const RAYGUN_KEY = 'test-key';

/** Stands in for Raygun on loopback, with the statuses that its API reference gives. */
export async function startTestRaygun() {
  const reports = [];

  const server = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://localhost');
    const key = request.headers['x-apikey'] ?? searchParams.get('apikey');
    const report = await json(request);

    if (pathname !== '/entries') return response.writeHead(404).end();
    if (key !== RAYGUN_KEY) return response.writeHead(403).end();
    if (!report.occurredOn || !report.details?.error) return response.writeHead(400).end();

    reports.push(report);
    response.writeHead(202).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    reports,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
