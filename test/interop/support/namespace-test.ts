import type { Page } from '@playwright/test';
import { test as baseTest, PHONE_WIDTH } from '../../e2e/support';
import {
  createCallRoom,
  createMediaLaunchOptions,
  expectDecodingStreams,
  joinCall,
  MEDIA_PERMISSIONS,
} from '../../e2e/support/calls';
import { findChromium } from '../../e2e/support/chromium';
import { createNetworkNamespace, type NetworkNamespace } from './network-namespace';

type Meeting = Awaited<ReturnType<typeof createCallRoom>> & { pages: Page[] };

type TestFixtures = {
  /** Resolves once the admin and one member per name all decode each other's audio and video. */
  startMeeting: (names: string[]) => Promise<Meeting>;
};

/** Runs Chromium in a network namespace, from which it reaches only the app's server. */
export const namespaceTest = baseTest.extend<TestFixtures, { namespace: NetworkNamespace }>({
  namespace: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const namespace = await createNetworkNamespace();
      await provide(namespace);
      await namespace.removeNamespace();
    },
    { scope: 'worker' },
  ],
  launchOptions: async ({ namespace, server }, provide) => {
    await namespace.importPort(Number(server.settings.PORT));
    const executablePath = await namespace.createLauncher(findChromium());
    await provide(createMediaLaunchOptions({ executablePath, usesLoopback: false }));
  },
  startMeeting: async ({ admin, openPage }, provide) => {
    await provide(async (names) => {
      const room = await createCallRoom(admin, 'channel', names);
      const device = { width: PHONE_WIDTH, permissions: MEDIA_PERMISSIONS };
      const pages = await Promise.all(
        room.accounts.map((account) => openPage(account, room.roomPath, device)),
      );
      for (const page of pages) await joinCall(page, 'Video meeting');
      await Promise.all(
        pages.map((page) => expectDecodingStreams(page, { audio: names.length, video: names.length })),
      );
      return { ...room, pages };
    });
  },
});
