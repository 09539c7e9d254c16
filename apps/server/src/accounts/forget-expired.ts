import { addMs } from '@focus/domain';

import type { Job } from '../jobs/job-queue.ts';
import { REFRESH_LIFETIME_MS } from './tokens.ts';

export const forgetExpired: Job = {
  name: 'forget-expired-sign-ins',
  cron: '17 * * * *',
  async run({ db, now }) {
    await db.deleteFrom('sign_in_codes').where('expiresAt', '<', now()).execute();
    await db.deleteFrom('passkey_challenges').where('expiresAt', '<', now()).execute();
    await db.deleteFrom('allowances').where('resetsAt', '<', now()).execute();
    await db
      .deleteFrom('devices')
      .where('lastSeenAt', '<', addMs(now(), -REFRESH_LIFETIME_MS))
      .execute();
  },
};
