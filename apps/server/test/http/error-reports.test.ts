import { afterEach, beforeEach, expect, test } from 'vitest';

import { administer } from '../../dev/databases.ts';
import { createHttpApp } from '../../src/http/create-http-app.ts';
import { createErrorReporter } from '../../src/http/error-reporter.ts';
import { createLogger } from '../../src/http/logger.ts';
import { RAYGUN_KEY, startTestRaygun } from './test-raygun.ts';

let raygun;
beforeEach(async () => void (raygun = await startTestRaygun()));
afterEach(() => raygun.close());

/** The request holds a secret in each part, and fails with a database error that quotes one. */
async function aFailedRequest(RAYGUN_API_KEY: string | undefined) {
  const config = { PUBLIC_URL: 'http://localhost', RAYGUN_URL: raygun.url, RAYGUN_API_KEY };
  const lines = [];
  const logger = createLogger({ LOG_LEVEL: 'debug' }, { write: (line) => lines.push(line) });
  const app = await createHttpApp({
    config,
    logger,
    reportError: createErrorReporter(config, logger),
  });
  app.post('/api/cards/:title', () => administer(`select 'Merger'::uuid`));

  const reply = await app
    .inject()
    .post('/api/cards/Merger?search=Merger')
    .headers({ authorization: 'Bearer Merger', cookie: 'refresh_token=Merger' })
    .body({ title: 'Merger' });
  return { reply, log: () => lines.join('') };
}

test('the log names the route and the fault, and holds nothing that was sent', async () => {
  const { log } = await aFailedRequest(undefined);

  expect(log()).toMatch(/\/api\/cards\/:title.+code=22P02/s);
  expect(log()).not.toContain('Merger');
});

test('the reply to a fault says nothing of it', async () => {
  const { reply } = await aFailedRequest(undefined);

  expect(reply.json()).toEqual({
    message: 'The server ran into a problem. Try again in a moment.',
  });
});

test('Raygun gets the fault, and nothing that was sent', async () => {
  await aFailedRequest(RAYGUN_KEY);

  await expect.poll(() => raygun.reports[0]?.details.error.message).toBe('code=22P02');
  expect(JSON.stringify(raygun.reports)).not.toContain('Merger');
});

test('a key that Raygun refuses shows in the log', async () => {
  const { log } = await aFailedRequest('wrong');

  await expect.poll(log).toContain('"status":403,"msg":"Raygun did not take a report"');
});
