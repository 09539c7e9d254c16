import { runInNewContext } from 'node:vm';

import * as components from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';

/** iOS's side of expo-widgets and expo-notifications. */
export const ios = {
  activity: undefined,
  scheduled: new Map(),
  permissions: undefined,
  lastResponse: null,
  areActivitiesEnabled: true,

  reset() {
    ios.activity = undefined;
    ios.scheduled.clear();
    ios.permissions = { granted: true, canAskAgain: true };
    ios.lastResponse = null;
    ios.areActivitiesEnabled = true;
  },

  /** Runs the layout as the widget extension does: from its source text, with nothing of the app. */
  lockScreen({ isStale = false } = {}) {
    const jsx = (type, props) => ({ type, ...props });
    const names = Object.keys(components).map((name) => [name, name]);
    const globals = {
      ...Object.fromEntries(names),
      ...modifiers,
      _jsx: jsx,
      _jsxs: jsx,
      _jsxDEV: jsx,
    };
    const draw = runInNewContext(`(${layoutSource})`, globals);

    const views = flatten(
      draw(JSON.parse(ios.activity.props), { colorScheme: 'light', isStale }).banner,
    );
    const [title, subtitle, clock] = views.filter(({ type }) => type === 'Text');
    const buttons = Object.fromEntries(
      views.filter(({ label }) => label).map((view) => [view.label, view]),
    );
    return { title: title.children, subtitle: subtitle.children, clock, buttons };
  },

  press: (label: string) =>
    onInteraction({ source: 'activity', target: ios.lockScreen().buttons[label].target }),
};

let layoutSource;
let onInteraction;

const flatten = (view) => (view?.type ? [view, ...[view.children].flat(2).flatMap(flatten)] : []);

const setActivity = (props, staleDate) =>
  void (ios.activity = { props: JSON.stringify(props), staleDate });

export const expoWidgets = {
  createLiveActivity(_name, layout) {
    layoutSource = layout;
    const instance = {
      update: async (props, staleDate) => setActivity(props, staleDate),
      end: async () => void (ios.activity = undefined),
    };

    return {
      getInstances: () => (ios.activity ? [instance] : []),
      start(props, _url, staleDate) {
        if (ios.areActivitiesEnabled) return setActivity(props, staleDate);
        throw Object.assign(new Error('Not supported'), {
          code: 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED',
        });
      },
    };
  },
  addUserInteractionListener(listener) {
    onInteraction = listener;
    return { remove() {} };
  },
};

export const expoNotifications = {
  SchedulableTriggerInputTypes: { DATE: 'date', WEEKLY: 'weekly' },
  setNotificationHandler() {},
  getPermissionsAsync: async () => ios.permissions,
  getExactAlarmPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: async (request) => void ios.scheduled.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (id) => void ios.scheduled.delete(id),
  getAllScheduledNotificationsAsync: async () => [...ios.scheduled.values()],
  getLastNotificationResponse: () => ios.lastResponse,
  clearLastNotificationResponse: () => void (ios.lastResponse = null),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
};
