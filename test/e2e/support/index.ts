import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';
import { createAdmin, type TestAccount } from '../../support/accounts';
import { collectPageErrors, createDeviceContext, type DeviceOptions } from './browser-context';
import { type ProductionServer, startProductionServer } from './production-server';

type TestFixtures = {
  /** The admin of a new workspace. */
  admin: TestAccount;
  /** Console errors and uncaught exceptions. The test fails unless this is empty when it ends. */
  pageErrors: string[];
  /** Opens `/app` + `path` on a new device, signed in as `account`, or signed out for `null`. */
  openPage: (account: TestAccount | null, path?: string, options?: DeviceOptions) => Promise<Page>;
};

type WorkerFixtures = { server: ProductionServer; serverSettings: Record<string, string> };

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  serverSettings: [{}, { scope: 'worker', option: true }],
  server: [
    async ({ serverSettings }, provide) => {
      const server = await startProductionServer(serverSettings);
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  admin: async ({ server }, provide) => provide(await createAdmin(server)),
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  pageErrors: async ({}, provide) => {
    const errors: string[] = [];
    await provide(errors);
    expect(errors, 'console errors and uncaught exceptions').toEqual([]);
  },
  openPage: async ({ browser, server, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (account, path = '/', options = {}) => {
      const context = await createDeviceContext(browser, (account?.server ?? server).url, account, options);
      contexts.push(context);
      collectPageErrors(context, pageErrors);
      const page = await context.newPage();
      await page.goto(`/app${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    // The worker's next test needs the server even if this one stopped it.
    await server.startServer();
  },
});

export { expect };
export { PC_WIDTH, PHONE_WIDTH } from './browser-context';
