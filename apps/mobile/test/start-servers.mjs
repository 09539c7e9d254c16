import { startServerProcess } from '@focus/server/test/server-process';

/** A server for each worker, since a test that moves the clock moves it for the whole server. */
export default async function startServers({ maxWorkers }) {
  globalThis.testServers = await Promise.all(
    Array.from({ length: maxWorkers }, () => startServerProcess()),
  );
  process.env.TEST_SERVERS = JSON.stringify(globalThis.testServers);
}
