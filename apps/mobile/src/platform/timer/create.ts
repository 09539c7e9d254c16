import { createTimerDisplay } from './display';
import { createNotifications } from './notifications';
import { push } from './push';
import type { TimerAdapters } from './types';

export function createTimerAdapters(): TimerAdapters {
  const notifications = createNotifications();
  return { notifications, display: createTimerDisplay(notifications), push };
}
