import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

const PACKAGE = 'focustimer.health';
const CLASS = 'PrivacyPageActivity';
const ACTIVITY = `${PACKAGE}.${CLASS}`;

/**
 * Makes the privacy link in Health Connect open the server's privacy page. It takes the place of
 * react-native-health-connect's own plugin, which only opens the app.
 */
export default function withHealthRationale(config: ExpoConfig): ExpoConfig {
  return withActivitySource(withActivityInManifest(config));
}

const named = (name: string) => ({ $: { 'android:name': name } });

/** Prebuild may run over a manifest that already has the entry. */
function replacing<Entry extends { $?: { 'android:name': string } }>(
  entries: Entry[] = [],
  entry: Entry,
) {
  return [...entries.filter(({ $ }) => $?.['android:name'] !== entry.$?.['android:name']), entry];
}

function withActivityInManifest(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);

    // Up to Android 13.
    application.activity = replacing(application.activity, {
      $: {
        'android:name': ACTIVITY,
        'android:exported': 'true',
        'android:theme': '@android:style/Theme.NoDisplay',
      },
      'intent-filter': [{ action: [named('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE')] }],
    });

    // From Android 14.
    application['activity-alias'] = replacing(application['activity-alias'], {
      $: {
        'android:name': `${PACKAGE}.ViewPermissionUsageActivity`,
        'android:exported': 'true',
        'android:targetActivity': ACTIVITY,
        'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
      },
      'intent-filter': [
        {
          action: [named('android.intent.action.VIEW_PERMISSION_USAGE')],
          category: [named('android.intent.category.HEALTH_PERMISSIONS')],
        },
      ],
    });
    return mod;
  });
}

function withActivitySource(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const sources = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/java');
      const folder = path.join(sources, ...PACKAGE.split('.'));

      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, `${CLASS}.kt`), activitySource(privacyPageUrl()));
      return mod;
    },
  ]);
}

function privacyPageUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl)
    throw new Error('Set EXPO_PUBLIC_API_URL: Health Connect links to its privacy page.');
  return `${apiUrl.replace(/\/$/, '')}/privacy`;
}

const activitySource = (url: string) => `package ${PACKAGE}

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

class ${CLASS} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    startActivity(Intent(Intent.ACTION_VIEW, Uri.parse(${JSON.stringify(url)})))
    finish()
  }
}
`;
