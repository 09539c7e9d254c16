import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  NotificationTime,
} from './types';

const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'undetermined' } as const;

export function createNotifications(): Notifications {
  const timeouts = new Map<string, ReturnType<typeof setTimeout>>();
  const listeners = new Set<(url: string) => void>();
  let isSupported = 'Notification' in window;

  const permission = (): NotificationPermission =>
    isSupported ? PERMISSIONS[Notification.permission] : 'denied';

  function show({ id, title, body, url }: LocalNotification) {
    if (permission() !== 'granted') return;

    try {
      // Without `renotify`, one that replaces an earlier one of the same tag arrives unseen.
      const options = { body, tag: id, renotify: true };
      const shown = new Notification(title, options);
      shown.onclick = () => {
        window.focus();
        shown.close();
        listeners.forEach((listener) => listener(url));
      };
    } catch (error) {
      // Chrome on Android grants permission, and then lets only a service worker use it.
      if (!(error instanceof TypeError)) throw error;
      isSupported = false;
    }
  }

  function cancel(id: string) {
    clearTimeout(timeouts.get(id));
    timeouts.delete(id);
  }

  function schedule(notification: LocalNotification, time: NotificationTime) {
    function fire() {
      if ('at' in time) cancel(notification.id);
      else schedule(notification, time);
      show(notification);
    }

    cancel(notification.id);
    timeouts.set(notification.id, setTimeout(fire, nextDateOf(time).getTime() - Date.now()));
  }

  return {
    worksWhenClosed: false,
    permission: () => Promise.resolve(permission()),
    async askPermission() {
      if (permission() === 'undetermined') await Notification.requestPermission();
      return permission();
    },
    openSettings: null,
    canBeExact: () => Promise.resolve(true),
    askToBeExact: () => Promise.resolve(),

    show: (notification) => Promise.resolve(show(notification)),
    schedule: (notification, time) => Promise.resolve(schedule(notification, time)),
    scheduledIds: () => Promise.resolve([...timeouts.keys()]),
    cancel: (id) => Promise.resolve(cancel(id)),
    onOpen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function nextDateOf(time: NotificationTime): Date {
  if ('at' in time) return new Date(time.at);

  const date = new Date();
  date.setDate(date.getDate() + time.weekday - date.getDay());
  date.setHours(time.hour, time.minute, 0, 0);
  if (date.getTime() <= Date.now()) date.setDate(date.getDate() + 7);
  return date;
}
