import path from 'node:path';

import { EXPO_DIR, runExpo } from './expo.mts';

/** Generates the Android and iOS projects, which needs neither platform's SDK. */
export async function setup() {
  await runExpo([
    'prebuild',
    '--clean',
    '--no-install',
    '--template',
    path.join(EXPO_DIR, 'template.tgz'),
  ]);
}
