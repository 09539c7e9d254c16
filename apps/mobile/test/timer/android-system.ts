import notifee, { AuthorizationStatus, EventType } from 'react-native-notify-kit';

/**
 * Android's side of react-native-notify-kit. The library's own JavaScript still runs, and checks
 * every notification and trigger.
 */
export function anAndroidSystem() {
  const system = {
    shown: new Map(),
    alarms: new Map(),
    hasService: false,
    mayStartService: true,

    /** Resolves when the app's handler does, which is when Android may end the process. */
    press(title: string) {
      const notification = system.shown.get('timer');
      const { pressAction } = notification.android.actions.find((action) => action.title === title);
      return send(EventType.ACTION_PRESS, { notification, pressAction });
    },
    tap: () => send(EventType.PRESS, { notification: system.shown.get('timer') }),
    sound(id: string) {
      const { notification } = system.alarms.get(id);
      system.alarms.delete(id);
      return send(EventType.DELIVERED, { notification });
    },
  };

  const registrations = jest.spyOn(notifee, 'onBackgroundEvent');
  const send = (type, detail) => registrations.mock.lastCall[0]({ type, detail });

  jest.spyOn(notifee, 'native', 'get').mockReturnValue({
    getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
    getInitialNotification: async () => null,
    createChannels: async () => {},
    getNotificationSettings: async () => ({ authorizationStatus: AuthorizationStatus.AUTHORIZED }),
    async displayNotification(notification) {
      if (notification.android.asForegroundService) {
        if (!system.mayStartService) {
          throw new Error(
            'startForegroundService() not allowed due to mAllowStartForeground false',
          );
        }
        system.hasService = true;
      }
      system.shown.set(notification.id, notification);
    },
    stopForegroundService: async () => void (system.hasService = false),
    async createTriggerNotification(notification, trigger) {
      system.alarms.set(notification.id, { notification, trigger });
    },
    async cancelAllNotificationsWithIds(ids) {
      for (const id of ids) {
        system.alarms.delete(id);
        // A service's notification cannot be cancelled while the service runs.
        if (!system.hasService) system.shown.delete(id);
      }
    },
  });
  return system;
}
