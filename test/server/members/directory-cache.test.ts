import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { type Member, memberEndpoints } from '@/contract/members';
import { detectHistoryChange } from '@/server/src/modules/auth/history.service';
import { defineDirectoryCache } from '@/server/src/modules/members/directory-cache';
import { createAdmin, refreshAccount } from '@/test/support/accounts';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

test('concurrent loads of an empty cache read the members once', async () => {
  const { member } = await createAdmin(server);
  const mergeEntries = vi.fn((unchanged: Member[], changed: Member[]) => [...unchanged, ...changed]);
  const loadEntries = defineDirectoryCache(mergeEntries);

  await Promise.all(range(20).map(() => loadEntries(server.getContext(), member.workspaceId)));

  expect(mergeEntries).toHaveBeenCalledTimes(1);
});

test('the member list returns to a lower revision in a new history', async () => {
  const admin = await createAdmin(server);
  const context = server.getContext();
  await admin.callEndpoint(memberEndpoints.updateMember, {
    params: { id: admin.id },
    body: { title: 'CEO' },
  });
  await admin.callEndpoint(memberEndpoints.listMembers);

  await context.db.execute(`update members set title = '', rev = 1`);
  await context.db.execute('vacuum full workspaces');
  await detectHistoryChange(context);

  const { members } = await (await refreshAccount(admin)).callEndpoint(memberEndpoints.listMembers);
  expect(members).toMatchObject([{ title: '' }]);
});
