import type { FeatureConfig } from './feature.mts';

/** expo-notifications brings ShortcutBadger, which asks for these. The app sets no badge. */
const BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

export const timerConfig: FeatureConfig = ({ assets }) => ({
  plugins: [
    [
      'expo-notifications',
      {
        icon: `${assets}/notification-icon.png`,
        color: '#BF3418',
        enableBackgroundRemoteNotifications: true,
      },
    ],
    [
      'react-native-notify-kit',
      {
        android: {
          foregroundService: {
            // No other type fits a timer: `shortService` is ended after three minutes.
            types: ['specialUse'],
            specialUseSubtype: 'Shows and controls the work timer that the user has started',
          },
        },
      },
    ],
    '@focus/mobile/config/with-restart-receiver.mts',
  ],
  permissions: [
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.RECEIVE_BOOT_COMPLETED',
  ],
  blockedPermissions: [
    ...BADGE_PERMISSIONS,
    'android.permission.ACCESS_NOTIFICATION_POLICY',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ],
});
