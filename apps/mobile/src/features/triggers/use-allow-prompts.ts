import { useAdapters } from '../../data/app-context';
import { useAction } from '../../data/use-action';

/** Asks for notifications. Waking the device then schedules what was waiting for them. */
export function useAllowPrompts() {
  const { notifications } = useAdapters().timer;

  return useAction(async (device) => {
    await notifications.askPermission();
    await device.wake();
  });
}
