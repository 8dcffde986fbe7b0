import type { Page } from '@playwright/test';
import { test as baseTest, expect, PHONE_WIDTH } from '../e2e/support';
import {
  createCallRoom,
  createMediaLaunchOptions,
  expectDecodingStreams,
  joinCall,
  MEDIA_PERMISSIONS,
} from '../e2e/support/calls';
import { readStatistics } from '../e2e/support/webrtc-statistics';
import { startCoturn } from './support/coturn';

function createRelayTest(settingOverrides: Record<string, string> = {}) {
  return baseTest.extend<{ pages: Page[] }>({
    launchOptions: createMediaLaunchOptions(),
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    serverSettings: async ({}, provide) => {
      const coturn = await startCoturn();
      await provide({ ...coturn.settings, TURN_RELAY_ONLY: 'true', ...settingOverrides });
      await coturn.stopProgram();
    },
    pages: async ({ admin, openPage }, provide) => {
      const { accounts, roomPath } = await createCallRoom(admin, 'channel', ['Bob Tanaka']);
      const device = { width: PHONE_WIDTH, permissions: MEDIA_PERMISSIONS };
      const pages = await Promise.all(accounts.map((account) => openPage(account, roomPath, device)));
      for (const page of pages) await joinCall(page, 'Video meeting');
      await provide(pages);
    },
  });
}

const test = createRelayTest();
const testWithWrongSecret = createRelayTest({ TURN_SECRET: 'not-the-relay-secret' });

test('a relay-only call carries audio and video through coturn', async ({ pages }) => {
  await Promise.all(pages.map((page) => expectDecodingStreams(page, { audio: 1, video: 1 })));

  const candidates = await readStatistics(pages[0], 'local-candidate');
  expect(new Set(candidates.map(({ candidateType }) => candidateType))).toEqual(new Set(['relay']));
});

testWithWrongSecret(
  'a call whose relay refuses it names the relay as the likely cause',
  async ({ pages }) => {
    for (const page of pages) await expect(page.getByText(/can’t connect.*relay server/)).toBeVisible();
  },
);
