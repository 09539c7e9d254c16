import { createWorld } from '@focus/client/test/world';
import { anEmail, latestCode } from '@focus/server/test/addresses';
import { freePort } from '@focus/server/test/free-port';
import { remoteServer } from '@focus/server/test/remote-server';
import { startServerProcess } from '@focus/server/test/server-process';
import { test as base, expect } from '@playwright/test';

export { expect };

export const test = base.extend({
  /** The real server on the real clock, serving the built web client. */
  server: [
    async ({}, provide) => {
      const port = await freePort();
      const url = `http://localhost:${port}`;
      const started = await startServerProcess({
        flags: ['--real-clock'],
        settings: { PORT: String(port), PUBLIC_URL: url },
      });

      await provide({ ...remoteServer({ ...started, url }), clock: Date });
      await started.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  /** Devices outside the browser, for arranging data and for playing a teammate. */
  async world({ server }, provide) {
    const world = createWorld(server);
    await provide(world);
    await world.closeDevices();
  },
});

export async function signIn(page, server, email = anEmail()) {
  await page.goto(server.url);
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('Six-digit code').waitFor();
  await page.getByLabel('Six-digit code').fill(await latestCode(server, email));
  await page.getByRole('button', { name: 'Create board' }).waitFor();
}
