import { expect, test } from 'vitest';
import { LANGUAGES } from '@/contract/languages';
import { memberEndpoints } from '@/contract/members';
import { enqueueJobs } from '@/server/src/jobs/job';
import { inviteMailJob } from '@/server/src/modules/members/invites.jobs';
import { INVITE_MAIL_TEMPLATES } from '@/server/src/modules/members/invites.mail';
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

test('the invitation names the inviter and the workspace, and links to the server', async () => {
  const { email } = await inviteMember(await createAdmin(server, { workspaceName: 'Hanul & Co' }));
  const mail = await server.mailbox.waitForMail(email, /invited/);
  expect(mail.subject).toBe('Alice Park invited you to Hanul & Co on Madang');
  expect(mail.text).toContain(`${server.url}/app/sign-in?email=`);
});

test.each(LANGUAGES)('the invitation in %s names the inviter', (language) => {
  const values = { memberName: 'Bob', inviterName: 'Alice', workspaceName: 'Acme', webUrl: '', appUrl: '' };
  const { subject, text } = INVITE_MAIL_TEMPLATES[language](values);
  expect(subject).toContain('Alice');
  expect(text).toContain('Alice');
});

test("markup in the inviter's name stays text", async () => {
  const name = '<b>Alice</b> "한" & Co';
  const { email } = await inviteMember(await createAdmin(server, { name }));
  const mail = await server.mailbox.waitForMail(email, /invited/);
  expect(mail).toMatchObject({ subject: `${name} invited you to Acme on Madang`, html: false });
});

test('a queued invitation without an inviter is delivered', async () => {
  const { id: memberId, workspaceId, email } = await inviteMember(await createAdmin(server));
  const context = server.getContext();
  await enqueueJobs(context, context.db, inviteMailJob, [{ workspaceId, memberId }]);
  await expect.poll(() => server.mailbox.listMails(email)).toHaveLength(2);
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
