import type { FeatureConfig } from './feature.mts';

const HEALTH_PERMISSIONS = [
  'READ_STEPS',
  'READ_DISTANCE',
  'READ_ACTIVE_CALORIES_BURNED',
  'READ_SLEEP',
  'READ_EXERCISE',
  'READ_MINDFULNESS',
  'READ_HEART_RATE',
  'READ_RESTING_HEART_RATE',
  'READ_HEALTH_DATA_IN_BACKGROUND',
];

export const triggerConfig: FeatureConfig = () => ({
  permissions: HEALTH_PERMISSIONS.map((name) => `android.permission.health.${name}`),
  plugins: [
    'expo-background-task',
    // Health Connect's library needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    '@focus/mobile/config/with-health-rationale.mts',
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Your triggers use this to prompt you to focus. It is read on this device and never leaves it.',
        // The App Store wants this key from any app whose libraries could write.
        NSHealthUpdateUsageDescription: 'Focus Timer Invoicing never writes health data.',
      },
    ],
  ],
});
