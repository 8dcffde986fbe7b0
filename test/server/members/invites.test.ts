import { expect, test } from 'vitest';
import { memberEndpoints } from '@/contract/members';
import {
  addMember,
  createAdmin,
  deactivateMember,
  generateEmail,
  inviteMember,
} from '@/test/support/accounts';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer({ DEFAULT_PLAN: 'free' });

function inviteMembers(admin, count) {
  const invites = Array.from({ length: count }, () => ({ email: generateEmail(), name: 'Invitee' }));
  return admin.callEndpoint(memberEndpoints.createInvites, { body: { invites } });
}

test('the invitation names the workspace and links to the server', async () => {
  const { email } = await inviteMember(await createAdmin(server, { workspaceName: 'Hanul & Co' }));
  const mail = await server.mailbox.waitForMail(email, /invited/);
  expect(mail.subject).toBe('Join Hanul & Co on Madang');
  expect(mail.text).toContain(`${server.url}/app/sign-in?email=`);
});

test('resending delivers a second invitation', async () => {
  const admin = await createAdmin(server);
  const { id, email } = await inviteMember(admin);
  await admin.callEndpoint(memberEndpoints.resendInvite, { params: { id } });
  await expect.poll(() => server.mailbox.listMails(email)).toHaveLength(2);
});

test('inviting an existing member changes nothing', async () => {
  const admin = await createAdmin(server);
  expect(await inviteMember(admin, 'Another Name', admin.member.email)).toEqual(admin.member);
});

test('a cancelled invite can be issued again', async () => {
  const admin = await createAdmin(server);
  const { id, email } = await inviteMember(admin);
  await deactivateMember(admin, id);
  expect(await inviteMember(admin, 'Bob', email)).toMatchObject({ id, status: 'invited' });
});

test('an invite beyond the member limit is refused', async () => {
  const admin = await createAdmin(server);
  await inviteMembers(admin, 49);
  await expect(inviteMember(admin)).rejects.toMatchObject({ code: 'member_limit_reached' });
});

test('parallel invites cannot exceed the member limit', async () => {
  const admin = await createAdmin(server);
  await Promise.allSettled([20, 20, 20, 20].map((count) => inviteMembers(admin, count)));
  expect((await admin.callEndpoint(memberEndpoints.listMembers)).members).toHaveLength(41);
});

test('a member without the admin role cannot invite', async () => {
  const bob = await addMember(await createAdmin(server));
  await expect(inviteMember(bob)).rejects.toMatchObject({ status: 403 });
});
