import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAdapters } from '../../data/app-context';
import { timerUi } from './timer-ui';
import { openTimer } from './use-start-focus';

export function useNotificationTaps(): void {
  const { notifications } = useAdapters().timer;
  const shouldOpenTimer = useStore(timerUi, (ui) => ui.shouldOpenTimer);

  useEffect(() => notifications.onOpen((url) => router.navigate(url)), [notifications]);

  useEffect(() => {
    if (!shouldOpenTimer) return;
    timerUi.setState({ shouldOpenTimer: false });
    openTimer();
  }, [shouldOpenTimer]);
}
