import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    root: import.meta.dirname,
    globalSetup: 'generate-projects.ts',
    testTimeout: 20 * 60_000,
    hookTimeout: 20 * 60_000,
  },
});
