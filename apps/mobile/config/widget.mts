import type { FeatureConfig } from './feature.mts';

const name = 'CalendarWidget';
const title = 'Calendar';
const description = 'See your week and tick off today’s cards.';

/** Android's shortest period. Its update is what turns the day over while the app is closed. */
const HALF_AN_HOUR_MS = 1_800_000;

const iosWidget = {
  name,
  displayName: title,
  description,
  ios: { supportedFamilies: ['systemMedium', 'systemLarge'] },
};

const androidWidget = {
  name,
  label: title,
  description,
  minWidth: '250dp',
  minHeight: '180dp',
  targetCellWidth: 4,
  targetCellHeight: 3,
  resizeMode: 'horizontal|vertical',
  widgetFeatures: 'reconfigurable',
  updatePeriodMillis: HALF_AN_HOUR_MS,
};

/** The extension that expo-widgets adds also draws the timer's Live Activity. */
export const widgetConfig: FeatureConfig = ({ appId }) => ({
  plugins: [
    [
      'expo-widgets',
      {
        bundleIdentifier: `${appId}.widgets`,
        groupIdentifier: `group.${appId}`,
        widgets: [iosWidget],
      },
    ],
    ['react-native-android-widget', { widgets: [androidWidget] }],
  ],
});
