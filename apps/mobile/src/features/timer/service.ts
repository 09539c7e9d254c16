import { controlTimer, type Device, tryToSync } from '@focus/client';
import { InputError } from '@focus/domain';

import type { LaunchedApp, Service } from '../../data/app-context';
import { followTimer } from './follow-timer';
import { keepPushRegistered } from './push-registration';
import { timerUi } from './timer-ui';

/** Keeps the timer outside the app true, and answers its buttons and pushes, with or without a screen. */
export function startTimerService({ adapters, opening }: LaunchedApp): Service {
  const { display, push } = adapters.timer;

  const starting = opening.then(
    (device) => ({
      device,
      follower: followTimer(device, adapters.timer),
      stopRegistering: push && keepPushRegistered(device, push),
    }),
    // `launch` reports a database that will not open.
    () => null,
  );

  /** Resolves once nothing is left to do, because the system may then end the process. */
  async function handle(work: (device: Device) => Promise<void>): Promise<void> {
    const started = await starting;
    if (!started) return;
    const { device, follower } = started;

    await work(device).catch((error: unknown) => {
      // A device that must sign in again is read-only. The notification then stays as it is.
      if (!(error instanceof InputError)) device.adapters.reportError(error);
    });
    // Offline, the change stays queued.
    await tryToSync(device);
    await device.timer.refresh();
    await follower.caughtUp();
  }

  const catchUp = () => handle((device) => device.timer.refresh());

  push?.listen(catchUp);
  const stopListening = display.listen({
    onControl: (control) => handle((device) => controlTimer(device, control)),
    onAlarm: catchUp,
    onOpen: () => timerUi.setState({ shouldOpenTimer: true }),
  });

  return {
    async stop() {
      stopListening();
      const started = await starting;
      started?.stopRegistering?.();
      await started?.follower.stop();
    },
  };
}
