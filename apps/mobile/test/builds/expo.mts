import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

export const APP_DIR = path.join(import.meta.dirname, '../..');

export const EXPO_DIR = path.dirname(createRequire(import.meta.url).resolve('expo/package.json'));

export function runExpo(args: string[]) {
  return promisify(execFile)(process.execPath, [path.join(EXPO_DIR, 'bin/cli'), ...args], {
    cwd: APP_DIR,
    env: {
      ...process.env,
      CI: '1',
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://focus.example',
    },
    maxBuffer: Infinity,
  });
}

/** A file of the generated projects, such as `android/app/src/main/AndroidManifest.xml`. */
export const readGenerated = (file: string) => readFileSync(path.join(APP_DIR, file), 'utf8');
