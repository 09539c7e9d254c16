/** Published only as ES modules, which Jest must transform. */
const ES_MODULES =
  'arktype|arkregex|@ark|kysely|uuid|fractional-indexing|lucide-react-native|@shopify/flash-list|sonner-native|@wuba|echarts|zrender|@kingstinct';

function projectFor(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [nodeModules, ...otherPatterns] = preset.transformIgnorePatterns;

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/test/**/*.test.{ts,tsx}',
      `<rootDir>/test/**/*.test.${platform}.{ts,tsx}`,
    ],
    testPathIgnorePatterns: ['<rootDir>/test/builds/'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/set-up.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [nodeModules.replace('(?!(', `(?!(${ES_MODULES}|`), ...otherPatterns],
  };
}

// Without this, Expo replaces `fetch` with a stub that does nothing.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  projects: [projectFor('ios'), projectFor('android')],
  globalSetup: '<rootDir>/test/start-servers.mjs',
  globalTeardown: '<rootDir>/test/stop-servers.mjs',
  maxWorkers: 2,
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 120_000,
};
