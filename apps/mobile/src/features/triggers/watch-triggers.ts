import {
  checkHealthTriggers,
  type Device,
  healthStatus,
  isAffected,
  isHealthTrigger,
  triggerList,
  tryToSync,
} from '@focus/client';

import type { Adapters } from '../../platform/adapters';
import { promptFor, scheduleWeeklyPrompts } from './prompts';

/** Checks the triggers now, whenever the app returns, and whenever they change. */
export function watchTriggers(device: Device, { triggers, timer, locale }: Adapters) {
  const { health, backgroundChecks } = triggers;
  const { notifications } = timer;
  let lastTurn = Promise.resolve();

  /** One at a time, so that an older list of triggers never has the last word. */
  function inTurn(work: () => Promise<void>): void {
    lastTurn = lastTurn.then(work).catch(device.adapters.reportError);
  }

  async function checkHealth() {
    await checkHealthTriggers(device, health, (trigger) =>
      notifications.show(promptFor(trigger, locale)),
    );

    const { hasStore } = await device.read(healthStatus());
    const all = await device.read(triggerList());
    await backgroundChecks?.setWanted(
      hasStore && all.some((trigger) => trigger.isEnabled && isHealthTrigger(trigger)),
    );
  }

  async function schedule() {
    await scheduleWeeklyPrompts(notifications, await device.read(triggerList()), locale);
  }

  function catchUp() {
    inTurn(checkHealth);
    inTurn(schedule);
  }

  const subscriptions = [
    device.onWake(catchUp),
    device.state.subscribe(({ account }, before) => {
      if (account !== before.account) catchUp();
    }),
    device.store.onWritten((written) => {
      if (isAffected({ triggers: true }, written)) inTurn(checkHealth);
      if (isAffected(triggerList().watch, written)) inTurn(schedule);
    }),
  ];
  catchUp();

  return {
    /** Hears first what other devices have changed or fired, and tells them afterwards. */
    async checkInBackground() {
      await tryToSync(device);
      catchUp();
      await lastTurn;
      await tryToSync(device);
    },
    async stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await lastTurn;
    },
  };
}
