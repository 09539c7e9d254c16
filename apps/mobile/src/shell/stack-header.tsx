import type { NativeStackNavigationOptions } from 'expo-router';

/** A phone keeps the system's header. */
export const stackHeader: NativeStackNavigationOptions['header'] = undefined;
