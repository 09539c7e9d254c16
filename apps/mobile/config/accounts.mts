import type { FeatureConfig } from './feature.mts';

/** iOS lets an app use only the passkeys of sites that its entitlements name. */
export const accountConfig: FeatureConfig = () => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  return { associatedDomains: apiUrl ? [`webcredentials:${new URL(apiUrl).hostname}`] : [] };
};
