import { ApiError, OfflineError, type Device } from '@focus/client';
import { InputError } from '@focus/domain';
import { useRef, useState } from 'react';

import { showError } from '../ui/toasts';
import { useDevice } from './app-context';

type Action<Args extends unknown[]> = (device: Device, ...args: Args) => Promise<unknown>;

/** What to tell the user of a failure. An unexpected one is reported too. */
export function explainFailure(device: Device, error: unknown): string {
  if (error instanceof InputError || error instanceof ApiError || error instanceof OfflineError) {
    return error.message;
  }
  device.adapters.reportError(error);
  return 'That did not work. Try again.';
}

/** Makes an action fit for an event handler. A failure is shown as a toast, and resolves to false. */
export function useAction<Args extends unknown[]>(action: Action<Args>) {
  const device = useDevice();

  return async (...args: Args): Promise<boolean> => {
    try {
      await action(device, ...args);
      return true;
    } catch (error) {
      showError(explainFailure(device, error));
      return false;
    }
  };
}

/** The same for an action that takes a while or must not run twice. Taps meanwhile do nothing. */
export function useBusyAction<Args extends unknown[]>(action: Action<Args>) {
  const attempt = useAction(action);
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  async function run(...args: Args): Promise<boolean> {
    if (isRunning.current) return false;

    isRunning.current = true;
    setIsBusy(true);
    const hasWorked = await attempt(...args);
    isRunning.current = false;
    setIsBusy(false);
    return hasWorked;
  }

  return { run, isBusy };
}
