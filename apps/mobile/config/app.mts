import type { ExpoConfig } from 'expo/config';

import { accountConfig } from './accounts.mts';
import { billingConfig } from './billing.mts';
import { timerConfig } from './timer.mts';
import { triggerConfig } from './triggers.mts';
import { widgetConfig } from './widget.mts';

const APP_ID = process.env.APP_ID ?? 'com.example.focustimerinvoicing';

/** `assets` is the path from the entry point's folder to the pictures. */
export function createAppConfig(assets: string): ExpoConfig {
  const features = [accountConfig, billingConfig, timerConfig, triggerConfig, widgetConfig].map(
    (feature) => feature({ assets, appId: APP_ID }),
  );

  return {
    name: 'Focus Timer Invoicing',
    slug: 'focus-timer-invoicing',
    version: '1.0.0',
    scheme: 'focustimer',
    icon: `${assets}/icon.png`,
    userInterfaceStyle: 'automatic',
    platforms: ['android', 'ios', 'web'],
    extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      associatedDomains: features.flatMap((feature) => feature.associatedDomains ?? []),
    },
    android: {
      package: APP_ID,
      googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
      // A copy of the database on another phone would have no token, and would repeat the outbox.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assets}/icon-foreground.png`,
        monochromeImage: `${assets}/icon-foreground.png`,
        backgroundColor: '#BF3418',
      },
      permissions: features.flatMap((feature) => feature.permissions ?? []),
      blockedPermissions: features.flatMap((feature) => feature.blockedPermissions ?? []),
    },
    web: { output: 'single', favicon: `${assets}/icon-rounded.png` },
    plugins: [
      'expo-router',
      'expo-localization',
      'expo-sqlite',
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: `${assets}/icon-rounded.png`,
          imageWidth: 96,
          backgroundColor: '#F7F4EF',
          dark: { backgroundColor: '#141210' },
        },
      ],
      ...features.flatMap((feature) => feature.plugins ?? []),
    ],
  };
}
