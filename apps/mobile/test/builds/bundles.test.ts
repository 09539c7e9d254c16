import { globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';

import { APP_DIR, runExpo } from './expo.mts';

/** The project's own files in a production bundle, as its source maps list them. */
async function bundledFiles(platform: string) {
  const output = mkdtempSync(path.join(tmpdir(), 'focus-bundle-'));
  await runExpo([
    'export',
    '--platform',
    platform,
    '--source-maps',
    '--no-bytecode',
    '--output-dir',
    output,
  ]);

  const maps = globSync(`${output}/**/*.js.map`).map((file) =>
    JSON.parse(readFileSync(file, 'utf8')),
  );
  rmSync(output, { recursive: true });

  return maps
    .flatMap((map) => map.sections?.map((section) => section.map) ?? map)
    .flatMap((map) => map.sources)
    .filter((file) => !file.includes('node_modules'));
}

describe.each(['android', 'ios', 'web'])('the %s bundle', (platform) => {
  let files: string[];
  beforeAll(async () => {
    files = await bundledFiles(platform);
  });

  test('holds the routes, the sync engine and every file written for the platform', () => {
    const ownFiles = globSync(`src/**/*.${platform}.{ts,tsx}`, { cwd: APP_DIR });
    const expected = ['src/app/sign-in.tsx', 'client/src/sync/sync.ts', ...ownFiles];

    expect(expected.filter((end) => !files.some((file) => file.endsWith(end)))).toEqual([]);
  });

  test('holds nothing from dev/, test/ or the server', () => {
    expect(files.filter((file) => /(^|\/)(dev|test|apps\/server)\//.test(file))).toEqual([]);
  });
});
