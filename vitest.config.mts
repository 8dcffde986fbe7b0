import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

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
      { extends: true, test: { name: 'server', include: ['test/server/**/*.test.ts'], isolate: false } },
      { extends: true, test: { name: 'app', include: ['test/{contract,app}/**/*.test.ts'] } },
    ],
  },
});
