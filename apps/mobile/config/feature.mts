import type { ExpoConfig } from 'expo/config';

/** What one feature needs of the native projects. */
export type FeatureConfig = (app: { assets: string; appId: string }) => {
  plugins?: ExpoConfig['plugins'];
  /** Android's. */
  permissions?: string[];
  /** Android permissions that a library asks for and the app does not use. */
  blockedPermissions?: string[];
  associatedDomains?: string[];
};
