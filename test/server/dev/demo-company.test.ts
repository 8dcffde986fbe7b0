import { expect, test } from 'vitest';
import { seedDemoCompany } from '@/dev/server/demo';
import { DEMO_ADMIN_KEY, getDemoEmail } from '@/dev/server/demo/company';
import { verifyEmail } from '../../support/accounts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

test("the dev server's demo company is created", async () => {
  await seedDemoCompany(server.getContext());

  const { workspaces } = await verifyEmail(server, getDemoEmail(DEMO_ADMIN_KEY));

  expect(workspaces).toMatchObject([{ name: 'Dawon Tea' }]);
});
