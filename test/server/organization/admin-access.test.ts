import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { addMember, createAdmin, type TestAccount } from '@/test/support/accounts';
import { updateMember } from '@/test/support/organization';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();
let member: TestAccount;

beforeAll(async () => {
  member = await addMember(await createAdmin(server));
});

test.each([
  ['post', '/invites'],
  ['post', '/invites/:id/resend'],
  ['post', '/members/import'],
  ['post', '/departments'],
  ['patch', '/departments/:id'],
  ['delete', '/departments/:id'],
  ['post', '/departments/:id/time-zone'],
  ['post', '/system-links'],
  ['patch', '/system-links/:id'],
  ['delete', '/system-links/:id'],
  ['patch', '/workspace'],
  ['get', '/audit-log'],
])('a member is refused %s %s', async (method, path) => {
  const response = await member.sendRequest({ method, url: path.replace(':id', randomUUID()) });
  expect(response).toMatchObject({ status: 403, data: { error: { code: 'forbidden' } } });
});

test.each([{ title: 'CEO' }, { departmentId: null }, { status: 'deactivated' as const }])(
  'a member is refused %j on their own row',
  async (update) => {
    await expect(updateMember(member, member.id, update)).rejects.toMatchObject({ status: 403 });
  },
);
