import { describe, expect, test } from 'vitest';
import { authEndpoints } from '@/contract/auth';
import { LANGUAGES } from '@/contract/languages';
import { memberEndpoints } from '@/contract/members';
import { signInCodes } from '@/server/src/modules/auth/auth.tables';
import {
  addMember,
  createAdmin,
  deactivateMember,
  generateEmail,
  inviteMember,
  requestSignInCode,
  signInMember,
  submitSignInCode,
  verifyEmail,
} from '@/test/support/accounts';
import { createApiClient } from '@/test/support/api-client';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

function submitWrongCodes(email, validCode, count) {
  const wrongCode = validCode === '000000' ? '000001' : '000000';
  return Promise.allSettled(Array.from({ length: count }, () => submitSignInCode(server, email, wrongCode)));
}

describe('sign-in codes', () => {
  test('the response is identical for a member and an unknown address', async () => {
    const admin = await createAdmin(server);
    const client = createApiClient(server.url);
    for (const email of [admin.member.email, generateEmail()]) {
      const { status, data } = await client.sendRequest({
        method: 'post',
        url: '/auth/start',
        data: { email },
      });
      expect({ status, data }).toEqual({ status: 202, data: {} });
    }
  });

  test('a code is stored hashed', async () => {
    const email = generateEmail();
    const code = await requestSignInCode(server, email);
    const rows = await server.getContext().db.select().from(signInCodes);
    expect(rows.find((row) => row.email === email).codeHash).not.toContain(code);
  });

  test('a code works once, even when submitted in parallel', async () => {
    const email = generateEmail();
    const code = await requestSignInCode(server, email);
    const results = await Promise.allSettled([1, 2, 3].map(() => submitSignInCode(server, email, code)));
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('a code expires after ten minutes', async () => {
    const email = generateEmail();
    const code = await requestSignInCode(server, email);
    server.clock.advanceMinutes(10);
    await expect(submitSignInCode(server, email, code)).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('the fifth attempt is accepted', async () => {
    const email = generateEmail();
    const code = await requestSignInCode(server, email);
    await submitWrongCodes(email, code, 4);
    await expect(submitSignInCode(server, email, code)).resolves.toHaveProperty('ticket');
  });

  test('the sixth attempt is refused', async () => {
    const email = generateEmail();
    const code = await requestSignInCode(server, email);
    await submitWrongCodes(email, code, 5);
    await expect(submitSignInCode(server, email, code)).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('failed attempts are limited across resends', async () => {
    const email = generateEmail();
    await submitWrongCodes(email, await requestSignInCode(server, email), 5);
    await submitWrongCodes(email, await requestSignInCode(server, email), 5);
    await expect(verifyEmail(server, email)).rejects.toMatchObject({ status: 429 });
  });

  test('each language has its own mail', async () => {
    const email = generateEmail();
    for (const language of LANGUAGES) {
      await createApiClient(server.url).callEndpoint(authEndpoints.startSignIn, {
        body: { email, language },
      });
    }
    const subjects = server.mailbox.listMails(email).map((mail) => mail.subject);
    expect(new Set(subjects).size).toBe(LANGUAGES.length);
  });
});

describe('joining a workspace', () => {
  test('the creator becomes an active admin', async () => {
    expect((await createAdmin(server)).member).toMatchObject({ role: 'admin', status: 'active' });
  });

  test('letter case and spaces in an address do not create a second member', async () => {
    const admin = await createAdmin(server);
    const { id, workspaceId } = await inviteMember(admin, 'Ops Desk', 'Ops.Desk@Example.com');
    await signInMember(server, { email: ' ops.desk@example.com', workspaceId });
    const { members } = await admin.callEndpoint(memberEndpoints.listMembers);
    expect(members).toMatchObject([{ id: admin.id }, { id, status: 'active' }]);
  });

  test('150 members sign in from one address', async () => {
    const admin = await createAdmin(server);
    const invites = Array.from({ length: 150 }, (_, index) => ({
      email: generateEmail(),
      name: `M${index}`,
    }));
    const { members } = await admin.callEndpoint(memberEndpoints.createInvites, { body: { invites } });
    const accounts = await Promise.all(members.map((member) => signInMember(server, member)));
    expect(accounts.filter(({ member }) => member.status === 'active')).toHaveLength(150);
  });

  test('an address without an invite cannot join', async () => {
    const { workspaceId } = (await createAdmin(server)).member;
    await expect(signInMember(server, { email: generateEmail(), workspaceId })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('a deactivated member gets 403', async () => {
    const admin = await createAdmin(server);
    const bob = await addMember(admin);
    await deactivateMember(admin, bob.id);
    await expect(verifyEmail(server, bob.member.email)).rejects.toMatchObject({ status: 403 });
  });

  test('an address with only a cancelled invite may create a workspace', async () => {
    const admin = await createAdmin(server);
    const { id, email } = await inviteMember(admin);
    await deactivateMember(admin, id);
    expect(await verifyEmail(server, email)).toMatchObject({ workspaces: [], canCreate: true });
  });

  test('a cancelled invite cannot be accepted', async () => {
    const admin = await createAdmin(server);
    const invitee = await inviteMember(admin);
    await deactivateMember(admin, invitee.id);
    await expect(signInMember(server, invitee)).rejects.toMatchObject({ status: 403 });
  });

  test('a ticket is not an access token', async () => {
    const { ticket } = await verifyEmail(server, generateEmail());
    const request = createApiClient(server.url, ticket).callEndpoint(memberEndpoints.listMembers);
    await expect(request).rejects.toMatchObject({ status: 401 });
  });
});

describe('an address in several workspaces', () => {
  test('verification lists each workspace', async () => {
    const { member } = await createAdmin(server, { workspaceName: 'Alpha' });
    await inviteMember(await createAdmin(server, { workspaceName: 'Beta' }), member.name, member.email);
    const { workspaces } = await verifyEmail(server, member.email);
    expect(workspaces.map(({ name }) => name)).toEqual(['Alpha', 'Beta']);
  });

  test('switching opens a session in the other workspace', async () => {
    const alice = await createAdmin(server);
    const { id, workspaceId } = await inviteMember(await createAdmin(server), 'Alice', alice.member.email);
    const { member } = await alice.callEndpoint(authEndpoints.switchWorkspace, { body: { workspaceId } });
    expect(member).toMatchObject({ id, status: 'active' });
  });

  test('switching to a workspace without membership is refused', async () => {
    const alice = await createAdmin(server);
    const { workspaceId } = (await createAdmin(server)).member;
    const request = alice.callEndpoint(authEndpoints.switchWorkspace, { body: { workspaceId } });
    await expect(request).rejects.toMatchObject({ status: 404 });
  });
});

describe('WORKSPACE_CREATORS', () => {
  const restrictedServer = setUpTestServer({ WORKSPACE_CREATORS: 'it@example.com, Owner@Example.com' });

  test('a listed address creates a workspace', async () => {
    expect((await createAdmin(restrictedServer, { email: 'owner@example.com' })).member.role).toBe('admin');
  });

  test('an unlisted address is refused', async () => {
    await expect(createAdmin(restrictedServer)).rejects.toMatchObject({
      code: 'workspace_creation_forbidden',
    });
  });
});
