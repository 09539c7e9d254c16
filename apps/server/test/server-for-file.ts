import { afterAll, beforeEach } from 'vitest';

import { TEST_START } from './test-clock.ts';
import { startTestServer } from './test-server.ts';

/** One server for a test file. Each test starts at the same time, and signs in its own people. */
export async function serverForFile(options?) {
  const server = await startTestServer(options);

  beforeEach(() => {
    server.clock.set(Date.parse(TEST_START));
    server.inbox.acceptMail();
  });
  afterAll(server.close);
  return server;
}
