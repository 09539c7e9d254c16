import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, test } from 'vitest';

import { EXPO_DIR, readGenerated } from './expo.mts';

describe('the Android project', () => {
  const manifest = readGenerated('android/app/src/main/AndroidManifest.xml');

  const permissionTags = (xml) =>
    xml.replace(/<!--.*?-->/gs, '').match(/<uses-permission[^>]+>/g) ?? [];
  const nameOf = (tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1];

  /** As Gradle merges them: the app's and each library's, less those that the app removes. */
  function mergedPermissions() {
    const libraries = globSync(
      `${path.dirname(EXPO_DIR)}/{*,@*/*}/android/src/main/AndroidManifest.xml`,
    );
    const tags = [manifest, ...libraries.map((file) => readFileSync(file, 'utf8'))].flatMap(
      permissionTags,
    );
    const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
    return [...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name)).sort();
  }

  test("declares the timer's foreground service as a special use, with its reason", () => {
    const [service] = /<service[^>]+app\.notifee\.core\.ForegroundService.*?<\/service>/s.exec(
      manifest,
    );

    expect(service).toContain('android:foregroundServiceType="specialUse"');
    expect(service).toContain('Shows and controls the work timer');
  });

  test('asks for no permission, beside the health ones, that the app does not use', () => {
    expect(mergedPermissions().filter((name) => !name.startsWith('health.'))).toEqual([
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_SPECIAL_USE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('has a receiver that starts a release build after a restart', () => {
    const release = 'android/app/src/release';

    expect(readGenerated(`${release}/AndroidManifest.xml`)).toMatch(
      /"focustimer\.timer\.RestartReceiver".*BOOT_COMPLETED/s,
    );
    expect(readGenerated(`${release}/java/RestartReceiver.kt`)).toMatch(
      /^package focustimer\.timer\n.*class RestartReceiver /s,
    );
  });

  test('has the icon that the notification names', () => {
    expect(
      readGenerated('android/app/src/main/res/drawable-xxhdpi/notification_icon.png'),
    ).toContain('PNG');
  });

  test("opens the app's links", () => {
    expect(manifest).toContain('android:scheme="focustimer"');
  });
});

describe('the iOS project', () => {
  const compact = (file) => readGenerated(`ios/${file}`).replace(/>\s+</g, '><');
  const info = compact('FocusTimerInvoicing/Info.plist');
  const APP_ENTITLEMENTS = 'FocusTimerInvoicing/FocusTimerInvoicing.entitlements';

  test('supports Live Activities, and has the extension that draws them', () => {
    expect(info).toContain('<key>NSSupportsLiveActivities</key><true/>');
    expect(compact('ExpoWidgetsTarget/index.swift')).toContain('WidgetLiveActivity()');
  });

  test.each([APP_ENTITLEMENTS, 'ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'])(
    '%s has the app group that carries the layout',
    (file) => {
      expect(compact(file)).toContain('<string>group.com.example.focustimerinvoicing</string>');
    },
  );

  test('can be woken by a push', () => {
    expect(compact(APP_ENTITLEMENTS)).toContain('<key>aps-environment</key>');
    expect(info).toContain('<string>remote-notification</string>');
  });

  test("opens the Live Activity's links", () => {
    expect(info).toContain('<string>focustimer</string>');
  });

  test.each(['Camera', 'Microphone', 'FaceID', 'Location', 'Contacts'])(
    'does not ask for %s',
    (name) => {
      expect(info).not.toContain(`<key>NS${name}`);
    },
  );
});
