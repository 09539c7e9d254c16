import { isTimerControl, type TimerNotice } from '@focus/domain';
import { createURL } from 'expo-linking';
import { addUserInteractionListener, createLiveActivity } from 'expo-widgets';

import { hasErrorCode } from './error-code';
import { TimerActivity } from './live-activity-layout';
import { activityPropsOf } from './live-activity-props';
import { scheduleAlarms } from './scheduled-alarms';
import type { Notifications, TimerDisplay } from './types';

/**
 * The user has turned Live Activities off or has just dismissed this one, or the app is in the
 * background, from where iOS starts none. It is shown again when the app next comes to the front.
 */
const CANNOT_SHOW_NOW = [
  'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED',
  'ERR_LIVE_ACTIVITY_NOT_FOUND',
  'ERR_START_LIVE_ACTIVITY',
];

/** A Live Activity. The system draws its countdown. */
export function createTimerDisplay(notifications: Notifications): TimerDisplay {
  const activities = createLiveActivity('Timer', TimerActivity);

  async function display(notice: TimerNotice) {
    const props = activityPropsOf(notice, Date.now());
    const staleDate = props.current.span && new Date(props.current.span.toMs);
    const [activity] = activities.getInstances();

    if (activity) await activity.update(props, staleDate);
    else activities.start(props, createURL('timer'), staleDate);
  }

  async function remove() {
    for (const activity of activities.getInstances()) await activity.end('immediate');
  }

  return {
    listen({ onControl }) {
      const subscription = addUserInteractionListener(({ target }) => {
        if (isTimerControl(target)) void onControl(target);
      });
      return () => subscription.remove();
    },

    async show(notice) {
      try {
        await (notice ? display(notice) : remove());
      } catch (error) {
        if (!hasErrorCode(error, CANNOT_SHOW_NOW)) throw error;
      }
    },

    setAlarms: (alarms) => scheduleAlarms(notifications, alarms),
  };
}
