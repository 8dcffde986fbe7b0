import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** `vi.mock` has no effect on a module that another file has already loaded. */
const MODULE_MOCKING_FILES = ['test/server/security/access.test.ts'];

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
    // Each worker's servers open up to 20 of PostgreSQL's default 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      // Server state lives in its context, so files can share one loaded copy of the server's modules.
      {
        extends: true,
        test: {
          name: 'shared',
          include: ['test/server/**/*.test.ts'],
          exclude: MODULE_MOCKING_FILES,
          isolate: false,
        },
      },
      {
        extends: true,
        test: { name: 'isolated', include: ['test/{contract,app}/**/*.test.ts', ...MODULE_MOCKING_FILES] },
      },
    ],
  },
});
