import type {
  Instant,
  PushRegistration,
  TimerAlarm,
  TimerControl,
  TimerNotice,
} from '@focus/domain';

export interface TimerAdapters {
  notifications: Notifications;
  display: TimerDisplay;
  /** Null on the web, where an open tab has its socket and a closed one shows nothing. */
  push: Push | null;
}

export interface LocalNotification {
  /** Another one with the same id takes its place. */
  id: string;
  title: string;
  body?: string;
  /** The route that a tap opens, such as `/timer`. */
  url: string;
}

/** By the device's own clock and time zone. A weekday is from 0, Sunday, to 6. */
export type NotificationTime = { at: Instant } | { weekday: number; hour: number; minute: number };

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Local notifications. Without permission, showing and scheduling do nothing. */
export interface Notifications {
  /** False on the web, where a scheduled one needs the tab to stay open. */
  worksWhenClosed: boolean;
  permission: () => Promise<NotificationPermission>;
  /** Asks where the system still allows it: once on iOS and the web, twice on Android. */
  askPermission: () => Promise<NotificationPermission>;
  /** Null on the web: a page cannot open the browser's settings. */
  openSettings: (() => Promise<void>) | null;
  /** Android delays scheduled ones until the user allows exact alarms. */
  canBeExact: () => Promise<boolean>;
  askToBeExact: () => Promise<void>;

  show: (notification: LocalNotification) => Promise<void>;
  schedule: (notification: LocalNotification, time: NotificationTime) => Promise<void>;
  scheduledIds: () => Promise<string[]>;
  cancel: (id: string) => Promise<void>;
  /** Also tells of the tap that started the app. Returns the function that stops it. */
  onOpen: (listener: (url: string) => void) => () => void;
}

/** The system may end the process once a handler's promise has settled. */
export interface TimerDisplayHandlers {
  onControl: (control: TimerControl) => Promise<void>;
  onAlarm: () => Promise<void>;
  onOpen: () => void;
}

/** The timer outside the app: an ongoing notification, a Live Activity or the tab's title. */
export interface TimerDisplay {
  /** Call this as the process starts. Returns the function that stops it. */
  listen: (handlers: TimerDisplayHandlers) => () => void;
  show: (notice: TimerNotice | null) => Promise<void>;
  /** Replaces those that have yet to sound. */
  setAlarms: (alarms: TimerAlarm[]) => Promise<void>;
}

export interface Push {
  /** Null while the push service cannot be reached, and in a build that is not set up for it. */
  register: () => Promise<PushRegistration | null>;
  /** Call this as the process starts. */
  listen: (onPush: () => Promise<void>) => void;
}
