import { expect, test } from 'vitest';
import { systemLinkEndpoints } from '@/contract/system-links';
import { addMember, createAdmin } from '@/test/support/accounts';
import { createSystemLink } from '@/test/support/organization';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

async function listLabels(account) {
  const { systemLinks } = await account.callEndpoint(systemLinkEndpoints.listSystemLinks);
  return systemLinks.map(({ label }) => label);
}

test('members see the links in the order that the admin set', async () => {
  const admin = await createAdmin(server);
  await createSystemLink(admin, 'Payroll');
  await createSystemLink(admin, 'Wiki');
  const { id } = await createSystemLink(admin, 'Expenses');
  await admin.callEndpoint(systemLinkEndpoints.updateSystemLink, { params: { id }, body: { sortOrder: 1 } });
  expect(await listLabels(await addMember(admin))).toEqual(['Payroll', 'Expenses', 'Wiki']);
});

test('a deleted link leaves the list', async () => {
  const admin = await createAdmin(server);
  const { id } = await createSystemLink(admin, 'Wiki');
  await admin.callEndpoint(systemLinkEndpoints.deleteSystemLink, { params: { id } });
  expect(await listLabels(admin)).toEqual([]);
});

test('an intranet host without a domain is accepted', async () => {
  const link = await createSystemLink(await createAdmin(server), 'ERP', 'HTTP://erp:8080/home');
  expect(link.url).toBe('http://erp:8080/home');
});

test.each(['javascript:alert(1)', 'ftp://files.example.com', 'wiki.example.com', 'https://'])(
  'the URL %s is refused',
  async (url) => {
    const request = createSystemLink(await createAdmin(server), 'Wiki', url);
    await expect(request).rejects.toMatchObject({ fields: { url: 'invalid_url' } });
  },
);

test('a link of another workspace is not found', async () => {
  const [admin, nonMember] = await Promise.all([createAdmin(server), createAdmin(server)]);
  const { id } = await createSystemLink(admin, 'Wiki');
  const request = nonMember.callEndpoint(systemLinkEndpoints.deleteSystemLink, { params: { id } });
  await expect(request).rejects.toMatchObject({ status: 404 });
});
