import { defineConfig } from 'vitest/config';

const ISOLATED_FILES = [
  // `vi.mock` has no effect on a module that another file has already loaded.
  'test/app/emoticons/emoticon-files.test.ts',
  'test/server/security/access.test.ts',
  // These change the process's language, time zone or `Intl`.
  'test/app/i18n/*.test.ts',
  'test/app/chat/room-text.test.ts',
  'test/contract/attendance/zoned-time.test.ts',
];

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
    // Tests often wait for a timer or a job, so four workers help on two cores too. More would not fit:
    // each worker's servers open up to 20 of PostgreSQL's default 100 connections.
    maxWorkers: 4,
    projects: [
      // The server and the client's services keep no state in modules, so files can share one loaded copy.
      {
        extends: true,
        test: {
          name: 'shared',
          include: ['test/{app,contract,server}/**/*.test.ts'],
          exclude: ISOLATED_FILES,
          isolate: false,
        },
      },
      { extends: true, test: { name: 'isolated', include: ISOLATED_FILES } },
    ],
  },
});
