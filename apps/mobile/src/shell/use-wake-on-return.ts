import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAdapters, useDevice } from '../data/app-context';

/** Timeouts and sockets stop in the background, so the device catches up when the app returns. */
export function useWakeOnReturn(): void {
  const device = useDevice();
  const { watchNetwork } = useAdapters();

  useEffect(() => {
    const wake = () => void device.wake().catch(device.adapters.reportError);

    const stopWatchingNetwork = watchNetwork(wake);
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') wake();
    });

    return () => {
      stopWatchingNetwork();
      appState.remove();
    };
  }, [device, watchNetwork]);
}
