import { defineConfig } from 'vitest/config';
import baseConfig from '../../vitest.config.mjs';

/** The tests that need other server programs and no browser. Each file starts several processes. */
export default defineConfig({
  ...baseConfig,
  test: {
    include: ['test/interop/**/*.test.ts'],
    fileParallelism: false,
    testTimeout: 300_000,
    hookTimeout: 300_000,
    expect: { poll: { timeout: 120_000, interval: 100 } },
  },
});
