import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

/** The tests that need a server program besides PostgreSQL. They run one at a time, since media is CPU-bound. */
export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.spec.ts',
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 60_000 },
  use: { actionTimeout: 60_000 },
});
