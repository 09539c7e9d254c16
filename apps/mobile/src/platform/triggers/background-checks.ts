import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundChecks } from './types';

const TASK_NAME = 'check-triggers';
const INTERVAL_MIN = 15;

export const backgroundChecks: BackgroundChecks = {
  define(check) {
    defineTask(TASK_NAME, async () => {
      await check();
      return BackgroundTaskResult.Success;
    });
  },

  // Both calls do nothing when the task is already as they want it.
  setWanted: (isWanted) =>
    isWanted
      ? registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MIN })
      : unregisterTaskAsync(TASK_NAME),
};
