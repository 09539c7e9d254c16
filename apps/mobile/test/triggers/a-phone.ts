import { createTrigger } from '@focus/client';
import { aBoardWithCard } from '@focus/client/test/builders';
import { createFakeHealthStore } from '@focus/client/test/triggers/fake-health-store';

import { aSignedInApp } from '../test-app';
import { triggerStandIns } from './stand-ins';

export const STEPS = { type: 'stepsGoal', steps: 5000 };

/** A signed-in phone with the card "Checkout flow". Unless told otherwise, it may read steps. */
export async function aPhone({
  health = createFakeHealthStore({ permitted: ['steps'] }),
  ...overrides
} = {}) {
  const app = await aSignedInApp({ triggers: triggerStandIns({ health }), ...overrides });
  const { cardId } = await aBoardWithCard(app.device);
  const { backgroundChecks } = app.adapters.triggers;

  return {
    ...app,
    cardId,
    health,
    backgroundChecks,
    notifications: app.adapters.timer.notifications,

    /** Resolves once the app has checked or scheduled it. */
    async addTrigger(condition, fields = {}) {
      const triggerId = await createTrigger(app.device, { condition, cardId, ...fields });
      await backgroundChecks.run();
      return triggerId;
    },
  };
}
