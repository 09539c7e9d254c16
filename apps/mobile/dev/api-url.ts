import Constants from 'expo-constants';

/** The API runs on the computer that served this bundle. */
export function findDevApiUrl(): string {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? '3000'}`;
}
