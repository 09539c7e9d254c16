import Constants from 'expo-constants';
import { osVersion } from 'expo-device';
import { Platform } from 'react-native';

import { createRaygunSender } from './accounts/raygun';
import { watchUncaughtErrors } from './accounts/uncaught-errors';

/** Nothing leaves the device unless the build has a Raygun key. */
export function createErrorReporter(): (error: unknown) => void {
  const apiKey = process.env.EXPO_PUBLIC_RAYGUN_API_KEY;
  if (!apiKey) return (error) => console.error(error);

  const send = createRaygunSender({
    apiKey,
    url: process.env.EXPO_PUBLIC_RAYGUN_URL ?? 'https://api.raygun.com',
    version: Constants.expoConfig?.version,
    osVersion: [Platform.OS, osVersion].join(' '),
  });
  watchUncaughtErrors(send);
  return (error) => void send(error);
}
