import { describe, expect, test } from 'vitest';

import { readGenerated } from './expo.mts';

describe('the Android project', () => {
  const manifest = () => readGenerated('android/app/src/main/AndroidManifest.xml');

  /** The opening tags of the activities and aliases that take the intent. */
  const takersOf = (action: string) =>
    manifest()
      .split(/(?=<activity)/)
      .filter((element) => element.includes(`<action android:name="${action}"`))
      .map((element) => element.slice(0, element.indexOf('>')));

  test('asks to read the eight data types, also in the background, and to write none', () => {
    expect(
      manifest()
        .match(/(?<=android\.permission\.health\.)\w+/g)
        .sort(),
    ).toEqual([
      'READ_ACTIVE_CALORIES_BURNED',
      'READ_DISTANCE',
      'READ_EXERCISE',
      'READ_HEALTH_DATA_IN_BACKGROUND',
      'READ_HEART_RATE',
      'READ_MINDFULNESS',
      'READ_RESTING_HEART_RATE',
      'READ_SLEEP',
      'READ_STEPS',
    ]);
  });

  test('starts at the Android version that Health Connect needs', () => {
    expect(readGenerated('android/gradle.properties')).toContain('android.minSdkVersion=26');
  });

  test.each([
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android.intent.action.VIEW_PERMISSION_USAGE',
  ])('sends %s to the privacy activity alone', (action) => {
    expect(takersOf(action)).toEqual([
      expect.stringContaining('"focustimer.health.PrivacyPageActivity"'),
    ]);
  });

  test("has a privacy activity that opens the server's page", () => {
    const source = readGenerated(
      'android/app/src/main/java/focustimer/health/PrivacyPageActivity.kt',
    );

    expect(source).toContain('Uri.parse("https://focus.example/privacy")');
  });
});

describe('the iOS project', () => {
  const infoPlist = () => readGenerated('ios/FocusTimerInvoicing/Info.plist');

  test('has the HealthKit entitlement, without clinical records or background delivery', () => {
    const entitlements = readGenerated('ios/FocusTimerInvoicing/FocusTimerInvoicing.entitlements');

    expect(entitlements.match(/com\.apple\.developer\.healthkit[\w.-]*/g)).toEqual([
      'com.apple.developer.healthkit',
    ]);
  });

  test('says why it reads health data', () => {
    expect(infoPlist()).toMatch(/NSHealthShareUsageDescription<\/key>\s*<string>Your triggers use/);
  });

  test('says that it never writes health data', () => {
    expect(infoPlist()).toMatch(
      /NSHealthUpdateUsageDescription<\/key>\s*<string>[^<]*never writes/,
    );
  });

  test('may run the background check', () => {
    expect(infoPlist()).toContain('<string>com.expo.modules.backgroundtask.processing</string>');
    expect(infoPlist()).toContain('<string>processing</string>');
  });
});
