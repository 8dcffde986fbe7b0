import { describe, expect, test } from 'vitest';
import { authEndpoints } from '@/contract/auth';
import { workspaceEndpoints } from '@/contract/workspaces';
import { sessions } from '@/server/src/modules/auth/auth.tables';
import { disconnectEndedSessions } from '@/server/src/modules/auth/revocation.service';
import {
  addMember,
  createAdmin,
  deactivateMember,
  refreshAccount,
  verifyEmail,
} from '@/test/support/accounts';
import { createApiClient } from '@/test/support/api-client';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

const getWorkspace = (account) => account.callEndpoint(workspaceEndpoints.getWorkspace);

describe('token rotation', () => {
  test('an access token expires after 15 minutes', async () => {
    const alice = await createAdmin(server);
    server.clock.advanceMinutes(15);
    await expect(getWorkspace(alice)).rejects.toMatchObject({ status: 401, code: 'token_expired' });
  });

  test('refreshes within one second return distinct access tokens', async () => {
    const alice = await createAdmin(server);
    const tabs = await Promise.all([alice, alice, alice].map(refreshAccount));
    expect(new Set(tabs.map(({ accessToken }) => accessToken)).size).toBe(3);
  });

  test('a refresh token with an altered generation is refused', async () => {
    const alice = await createAdmin(server);
    const refreshToken = alice.refreshToken!.replace('.0.', '.1.');
    await expect(refreshAccount({ ...alice, refreshToken })).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('three tabs that refresh at once all stay signed in', async () => {
    const alice = await createAdmin(server);
    const tabs = await Promise.all([alice, alice, alice].map(refreshAccount));
    await expect(Promise.all(tabs.map(refreshAccount))).resolves.toHaveLength(3);
  });

  test('a refresh whose response was lost can be repeated a day later', async () => {
    const alice = await createAdmin(server);
    await refreshAccount(alice);
    server.clock.advanceMinutes(24 * 60);
    await expect(getWorkspace(await refreshAccount(alice))).resolves.toHaveProperty('workspace');
  });

  test('reuse after the successor was used ends the session', async () => {
    const first = await createAdmin(server);
    const third = await refreshAccount(await refreshAccount(first));
    await expect(refreshAccount(first)).rejects.toMatchObject({ status: 401 });
    await expect(refreshAccount(third)).rejects.toMatchObject({ status: 401 });
  });

  test('a refresh token expires after 60 days without use', async () => {
    const alice = await createAdmin(server);
    server.clock.advanceMinutes(61 * 24 * 60);
    await expect(refreshAccount(alice)).rejects.toMatchObject({ code: 'unauthorized' });
  });
});

describe('the refresh cookie', () => {
  async function signInWithCookie() {
    const { email, workspaceId } = (await createAdmin(server)).member;
    const { ticket } = await verifyEmail(server, email);
    const data = { ticket, workspaceId, useCookie: true };
    return createApiClient(server.url).sendRequest({ method: 'post', url: '/auth/session', data });
  }

  async function refreshFromOrigin(origin) {
    const cookie = (await signInWithCookie()).headers['set-cookie'][0].split(';')[0];
    return createApiClient(server.url).sendRequest({
      method: 'post',
      url: '/auth/refresh',
      data: { useCookie: true },
      headers: { cookie, origin },
    });
  }

  test('replaces the token in the response body', async () => {
    const { data, headers } = await signInWithCookie();
    expect(data).not.toHaveProperty('refreshToken');
    expect(headers['set-cookie'][0]).toMatch(/HttpOnly; SameSite=Strict/);
  });

  test('refreshes from the same origin', async () => {
    expect((await refreshFromOrigin(server.url)).status).toBe(200);
  });

  test('is refused from another origin', async () => {
    expect((await refreshFromOrigin('https://other.example')).status).toBe(403);
  });
});

describe('ending a session', () => {
  test('sign-out invalidates the access token', async () => {
    const alice = await createAdmin(server);
    await alice.callEndpoint(authEndpoints.signOut, { body: { refreshToken: alice.refreshToken } });
    await expect(getWorkspace(alice)).rejects.toMatchObject({ code: 'session_revoked' });
  });

  test('deactivation refuses requests, refreshes and handshakes', async () => {
    const admin = await createAdmin(server);
    const bob = await addMember(admin);
    await deactivateMember(admin, bob.id);
    await expect(getWorkspace(bob)).rejects.toMatchObject({ status: 403 });
    await expect(refreshAccount(bob)).rejects.toMatchObject({ status: 403 });
    await expect(bob.connectSocket()).rejects.toMatchObject({ code: 'member_deactivated' });
  });

  test('deactivation disconnects open sockets', async () => {
    const admin = await createAdmin(server);
    const bob = await addMember(admin);
    const { socket } = await bob.connectSocket();
    await deactivateMember(admin, bob.id);
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('deactivation during a handshake disconnects that socket', async () => {
    const admin = await createAdmin(server);
    const bob = await addMember(admin);
    // Runs after the token check and before the socket joins its rooms.
    server.getContext().io.use(async (socket, next) => {
      if (socket.data.actor.memberId === bob.id) await deactivateMember(admin, bob.id);
      next();
    });

    const { socket } = await bob.connectSocket();

    await expect.poll(() => socket.connected).toBe(false);
  });

  test('the periodic check disconnects a session that was revoked without a broadcast', async () => {
    const { socket } = await (await createAdmin(server)).connectSocket();
    await server.getContext().db.update(sessions).set({ revokedAt: new Date().toISOString() });
    await disconnectEndedSessions(server.getContext());
    await expect.poll(() => socket.connected).toBe(false);
  });
});
