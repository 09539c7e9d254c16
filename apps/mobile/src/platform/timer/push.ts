import Constants from 'expo-constants';
import {
  BackgroundNotificationTaskResult,
  getExpoPushTokenAsync,
  registerTaskAsync,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { hasErrorCode } from './error-code';
import type { Push } from './types';

const TASK = 'sync-on-push';

export const push: Push | null = {
  listen(onPush) {
    defineTask(TASK, async () => {
      await onPush();
      return BackgroundNotificationTaskResult.NewData;
    });
  },

  async register() {
    const extra: { eas?: { projectId?: string } } | undefined = Constants.expoConfig?.extra;
    const projectId = extra?.eas?.projectId;
    if (!projectId) return null;

    try {
      await registerTaskAsync(TASK);
      const { data: token } = await getExpoPushTokenAsync({ projectId });
      return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    } catch (error) {
      if (hasErrorCode(error, ['ERR_NOTIFICATIONS_NETWORK_ERROR'])) return null;
      throw error;
    }
  },
};
