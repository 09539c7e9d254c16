import { freePort } from '@focus/server/test/free-port';
import { AS_BUILT, startMainProcess } from '@focus/server/test/main-process';
import { prepareSurroundings } from '@focus/server/test/surroundings';

import { test as base } from './fixtures.ts';

/** It is between 06:00 and 18:00 there, so that neither a test nor the hour before it spans midnight. */
const DAYTIME_ZONE = new Date().getUTCHours() < 12 ? 'Asia/Dhaka' : 'America/Regina';

export const test = base.extend({
  timezoneId: DAYTIME_ZONE,

  /** What `npm start` runs, on an empty database and with an inbox. */
  server: [
    async ({}, provide) => {
      const port = await freePort();
      const url = `http://localhost:${port}`;
      const { settings, inbox, remove } = await prepareSurroundings({
        PORT: String(port),
        PUBLIC_URL: url,
      });
      const started = await startMainProcess(settings, AS_BUILT);

      await provide({ url, settings, mailsTo: inbox.mailsTo, clock: Date });
      await started.stop();
      await remove();
    },
    { scope: 'worker' },
  ],
});
