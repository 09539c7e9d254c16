import type { Change } from '@focus/domain';

import type { App } from './http/create-http-app.ts';
import type { Job } from './jobs/job-queue.ts';
import type { Services } from './services.ts';
import type { Policies, WriteContext } from './sync/policy.ts';

/** All that one feature adds to the server. */
export interface Feature {
  policies?: Policies;
  routes?: (app: App, services: Services) => void | Promise<void>;
  jobs?: Job<never>[];
  /** Runs in the transaction of every accepted change, after its writes. */
  afterChange?: (context: WriteContext, change: Change) => void | Promise<void>;
}
