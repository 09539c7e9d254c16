import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  NotificationTime,
} from './types';

const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'undetermined' } as const;

export function createNotifications(): Notifications {
  const cancellers = new Map<string, () => void>();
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
    cancellers.get(id)?.();
    cancellers.delete(id);
  }

  function schedule(notification: LocalNotification, time: NotificationTime) {
    function fire() {
      if ('at' in time) cancel(notification.id);
      else schedule(notification, time);
      show(notification);
    }

    cancel(notification.id);
    cancellers.set(notification.id, callAt(nextDateOf(time), fire));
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
    scheduledIds: () => Promise.resolve([...cancellers.keys()]),
    cancel: (id) => Promise.resolve(cancel(id)),
    onOpen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** A timeout stands still while the computer sleeps, so it is set anew when the tab is seen again. */
function callAt(date: Date, callback: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  function set() {
    clearTimeout(timeout);
    timeout = setTimeout(callback, date.getTime() - Date.now());
  }

  set();
  document.addEventListener('visibilitychange', set);
  return () => {
    clearTimeout(timeout);
    document.removeEventListener('visibilitychange', set);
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
