/**
 * The test server as a process, for screen tests and the web client's. A second port lets them
 * call the test server's own functions. It prints both addresses once it is ready.
 */
import fastify from 'fastify';

import { startTestServer } from './test-server.ts';

const server = await startTestServer({
  clock: process.argv.includes('--real-clock') ? Date : undefined,
  settings: JSON.parse(process.env.TEST_SETTINGS ?? '{}'),
});

const controls = {
  setClock: (epochMs) => server.clock.set(epochMs),
  runScheduledJobs: server.runScheduledJobs,
  addMember: server.addMember,
  refuseMail: server.inbox.refuseMail,
  acceptMail: server.inbox.acceptMail,
  pushesSent: () => server.pushSender.sent,
  mailsTo: server.mailsTo,
};

const control = fastify().post('/:name', async ({ params, body }) => ({
  result: await controls[params.name](...body),
}));
const controlUrl = await control.listen({ host: '127.0.0.1', port: 0 });

// The parent closing its end also covers a parent that was killed.
process.stdin.resume().on('end', async () => {
  await server.close();
  process.exit();
});
console.log(JSON.stringify({ url: server.url, controlUrl }));
