import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { withDangerousMod } from 'expo/config-plugins';

/**
 * Starts the app after a restart or an update, both of which take the timer's notification away.
 * Only release builds get it: a development build has no code until its launcher has fetched some.
 */
export default function withRestartReceiver(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const manifest = createRequire(`${projectRoot}/`).resolve(
        '@focus/mobile/config/restart-receiver/AndroidManifest.xml',
      );
      const releaseSources = path.join(platformProjectRoot, 'app/src/release');
      await cp(path.dirname(manifest), releaseSources, { recursive: true });
      return mod;
    },
  ]);
}
