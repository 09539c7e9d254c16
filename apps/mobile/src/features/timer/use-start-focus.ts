import { startFocus, startNextFocus, type Device } from '@focus/client';
import { isActive } from '@focus/domain';
import { router } from 'expo-router';

import { useAdapters, useDevice } from '../../data/app-context';
import { useBusyAction } from '../../data/use-action';
import { timerUi } from './timer-ui';
import { currentTimerIn } from './use-timer';

type Start = (device: Device, cardId: string) => Promise<void>;

/** Starts a run, asking first if that would end another. Resolves to whether it started. */
export function useStartTimer() {
  const device = useDevice();
  const { notifications } = useAdapters().timer;
  const starting = useBusyAction((_device, start: Start, cardId: string) => start(device, cardId));

  async function askPermission() {
    if ((await notifications.permission()) !== 'undetermined') return;
    await notifications.askPermission();
    await device.wake();
  }

  return async (start: Start, cardId: string): Promise<boolean> => {
    const hasStarted = (await mayReplaceRun(device)) && (await starting.run(start, cardId));
    // The clock does not wait for the answer.
    if (hasStarted) askPermission().catch(device.adapters.reportError);
    return hasStarted;
  };
}

/** Opens the timer on a card, starting it unless it is already going there. */
export function useStartFocus() {
  const device = useDevice();
  const startTimer = useStartTimer();

  function ensureStarted(cardId: string) {
    const timer = currentTimerIn(device.timer.view.getState());
    if (timer?.log.run.cardId !== cardId) return startTimer(startFocus, cardId);
    return isActive(timer.state) || startTimer(startNextFocus, cardId);
  }

  return async (cardId: string): Promise<boolean> => {
    const isGoing = await ensureStarted(cardId);
    if (isGoing) openTimer();
    return isGoing;
  };
}

export const openTimer = () => router.navigate('/timer');

function mayReplaceRun(device: Device): Promise<boolean> {
  const timer = device.timer.view.getState();
  if (!timer || !isActive(timer.state)) return Promise.resolve(true);

  return new Promise((resolve) => {
    function answer(mayReplace: boolean) {
      timerUi.setState({ replacing: null });
      resolve(mayReplace);
    }
    timerUi.setState({ replacing: { timer, answer } });
  });
}
