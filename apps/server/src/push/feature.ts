import type { Feature } from '../feature.ts';
import { createBoardAlerter } from './board-alerts.ts';
import { pushTokenRoutes } from './token-routes.ts';
import { readPushReceipts, wakePhones, wakePhonesForTimer } from './wake-phones.ts';

const alertBoardMembers = createBoardAlerter();

export const push: Feature = {
  routes: pushTokenRoutes,
  jobs: [wakePhones, readPushReceipts],
  async afterChange(context, change) {
    await alertBoardMembers(context, change);
    await wakePhonesForTimer(context, change);
  },
};
