import { defineConfig } from 'vitest/config';

const project = (name: string, root: string) => ({
  test: {
    name,
    root,
    include: ['test/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
  },
});

export default defineConfig({
  test: {
    // Each file starts a server with a pool of its own, and PostgreSQL's connections are few.
    maxWorkers: 3,
    projects: [
      project('domain', 'packages/domain'),
      project('server', 'apps/server'),
      project('client', 'packages/client'),
    ],
  },
});
