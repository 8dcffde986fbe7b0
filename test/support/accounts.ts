import { randomUUID } from 'node:crypto';
import { authEndpoints, type SessionGrant } from '@/contract/auth';
import { memberEndpoints } from '@/contract/members';
import { createApiClient } from './api-client';
import type { ServerAddress } from './server-environment';
import { connectSocket } from './socket-client';

export type TestAccount = ReturnType<typeof createAccount>;

export function generateEmail() {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

/** A signed-in member with a REST client. */
export function createAccount(server: ServerAddress, grant: SessionGrant) {
  return {
    ...grant,
    ...createApiClient(server.url, grant.accessToken),
    id: grant.member.id,
    server,
    connectSocket: () => connectSocket(server.url, grant.accessToken),
  };
}

export async function requestSignInCode(server: ServerAddress, email: string) {
  await createApiClient(server.url).callEndpoint(authEndpoints.startSignIn, { body: { email } });
  return server.mailbox.readSignInCode(email.trim().toLowerCase());
}

export function submitSignInCode(server: ServerAddress, email: string, code: string) {
  return createApiClient(server.url).callEndpoint(authEndpoints.verifyCode, { body: { email, code } });
}

export async function verifyEmail(server: ServerAddress, email: string) {
  return submitSignInCode(server, email, await requestSignInCode(server, email));
}

export async function signInMember(server: ServerAddress, member: { email: string; workspaceId: string }) {
  const { ticket } = await verifyEmail(server, member.email);
  const body = { ticket, workspaceId: member.workspaceId };
  return createAccount(
    server,
    await createApiClient(server.url).callEndpoint(authEndpoints.createSession, { body }),
  );
}

/** Returns the account with a new token pair, as needed after the server's clock moved forward. */
export async function refreshAccount(account: TestAccount) {
  const body = { refreshToken: account.refreshToken };
  return createAccount(account.server, await account.callEndpoint(authEndpoints.refreshSession, { body }));
}

/** Creates a workspace and returns its admin. */
export async function createAdmin(
  server: ServerAddress,
  { email = generateEmail(), name = 'Alice Park', workspaceName = 'Acme', timeZone = 'Asia/Seoul' } = {},
) {
  const { ticket } = await verifyEmail(server, email);
  const body = { ticket, name: workspaceName, memberName: name, timeZone };
  return createAccount(
    server,
    await createApiClient(server.url).callEndpoint(authEndpoints.createWorkspace, { body }),
  );
}

export async function inviteMember(admin: TestAccount, name = 'Bob Tanaka', email = generateEmail()) {
  const body = { invites: [{ email, name }] };
  const { members } = await admin.callEndpoint(memberEndpoints.createInvites, { body });
  return members[0]!;
}

/** Invites a member to the admin's workspace and signs them in. */
export async function addMember(admin: TestAccount, name?: string, email?: string) {
  return signInMember(admin.server, await inviteMember(admin, name, email));
}

export function deactivateMember(admin: TestAccount, id: string) {
  return admin.callEndpoint(memberEndpoints.updateMember, {
    params: { id },
    body: { status: 'deactivated' },
  });
}
