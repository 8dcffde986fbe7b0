import http from 'node:http';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { ApiError } from '@/api/http/api-error';
import { authEndpoints } from '@/contract/auth';
import { addMember, createAdmin, deactivateMember } from '../../support/accounts';
import { createApiClient } from '../../support/api-client';
import { setUpTestServer } from '../../support/test-server';
import { createSignedInDevice } from './test-device';

const server = setUpTestServer();

afterEach(() => vi.restoreAllMocks());

async function createAdminDevice() {
  return createSignedInDevice(await createAdmin(server));
}

/** Makes every HTTP request fail before it is sent. Returns the function that restores the network. */
function disconnectNetwork() {
  const { request } = http;
  const spy = vi
    .spyOn(http, 'request')
    .mockImplementation((...args) => request(...args).destroy(new Error('The network is down.')));
  return () => spy.mockRestore();
}

/** Lets the server handle requests to `path`, and fails each of them when its response arrives. */
function dropResponses(path: string) {
  const { request } = http;
  vi.spyOn(http, 'request').mockImplementation((options, ...args) => {
    if (options.path !== path) return request(options, ...args);
    const clientRequest = request(options, () =>
      clientRequest.emit('error', new Error('The response is lost.')),
    );
    return clientRequest;
  });
}

function refreshOnServer(refreshToken?: string) {
  return createApiClient(server.url).callEndpoint(authEndpoints.refreshSession, { body: { refreshToken } });
}

describe('tokens', () => {
  test('no token is written to unencrypted storage', async () => {
    const device = await createAdminDevice();

    const storedText = [...device.platform.deviceStorage.items.values()].join();

    expect(storedText).not.toContain(device.getRefreshToken());
    expect(storedText).not.toContain(await device.session.getAccessToken());
  });

  test('concurrent requests with an expired access token share one refresh', async () => {
    const device = await createAdminDevice();
    const saveCredential = vi.spyOn(device.platform.credentialStorage, 'setItem');
    server.clock.advanceMinutes(60);

    await Promise.all([device.fetchWorkspace(), device.fetchWorkspace(), device.fetchWorkspace()]);

    expect(saveCredential).toHaveBeenCalledOnce();
  });

  test('a 401 after one refresh and one retry ends the session', async () => {
    const device = await createAdminDevice();
    const operation = vi.fn().mockRejectedValue(new ApiError('unauthorized'));

    await expect(device.session.runAuthorized(operation)).rejects.toMatchObject({ code: 'unauthorized' });

    expect(operation).toHaveBeenCalledTimes(2);
    expect(device.getState().member).toBeNull();
  });
});

describe('without a network', () => {
  test('the app starts signed in and stays signed in', async () => {
    const device = await createAdminDevice();
    const restoreNetwork = disconnectNetwork();

    await device.restartApp();
    await expect(device.fetchWorkspace()).rejects.toMatchObject({ code: 'network_error' });
    restoreNetwork();

    await expect(device.fetchWorkspace()).resolves.toMatchObject({ workspace: { name: 'Acme' } });
  });

  test('signing out revokes the session once the network returns, even after a restart', async () => {
    const device = await createAdminDevice();
    const refreshToken = device.getRefreshToken();
    const restoreNetwork = disconnectNetwork();

    await device.session.signOut();
    await device.restartApp();
    expect(device.getState().member).toBeNull();
    restoreNetwork();
    await expect(refreshOnServer(refreshToken)).resolves.toBeDefined();
    await device.session.sendPendingSignOuts();

    await expect(refreshOnServer(refreshToken)).rejects.toMatchObject({ code: 'session_revoked' });
  });
});

describe('stored data', () => {
  test('signing out erases all of it, including a write that arrives afterwards', async () => {
    const device = await createAdminDevice();
    const { storage } = device.getState();

    await device.session.signOut();
    await storage!.durable.setItem('draft', 'late');

    expect(device.listStoredValues()).toEqual([]);
    expect(device.platform.credentialStorage.items.size).toBe(0);
  });

  test('a revoked session erases all of it', async () => {
    const device = await createAdminDevice();
    const body = { refreshToken: device.getRefreshToken() };
    await createApiClient(server.url).callEndpoint(authEndpoints.signOut, { body });

    await expect(device.fetchWorkspace()).rejects.toMatchObject({ code: 'session_revoked' });

    expect(device.listStoredValues()).toEqual([]);
  });

  test('deactivation erases all of it', async () => {
    const admin = await createAdmin(server);
    const member = await addMember(admin);
    const device = await createSignedInDevice(member);
    await deactivateMember(admin, member.id);

    await expect(device.fetchWorkspace()).rejects.toMatchObject({ code: 'member_deactivated' });

    expect(device.listStoredValues()).toEqual([]);
  });

  test('expiry keeps only the drafts and outbox', async () => {
    const device = await createAdminDevice();
    server.clock.advanceMinutes(365 * 24 * 60);

    await expect(device.fetchWorkspace()).rejects.toMatchObject({ code: 'unauthorized' });

    expect(device.listStoredValues()).toEqual(['draft']);
  });
});

describe('switching workspace', () => {
  async function createTwoWorkspaces() {
    const first = await createAdmin(server);
    const second = await createAdmin(server, { email: first.member.email });
    return { device: await createSignedInDevice(first), first: first.member, second: second.member };
  }

  test('each workspace keeps its own drafts', async () => {
    const { device, first, second } = await createTwoWorkspaces();

    await device.session.switchWorkspace(second.workspaceId);
    expect(await device.getState().storage!.durable.getItem('draft')).toBeNull();
    await device.session.switchWorkspace(first.workspaceId);

    expect(await device.getState().storage!.durable.getItem('draft')).toBe('draft');
  });

  test('a lost response leaves the member signed in', async () => {
    const { device, first, second } = await createTwoWorkspaces();
    dropResponses(authEndpoints.switchWorkspace.path);

    await expect(device.session.switchWorkspace(second.workspaceId)).rejects.toMatchObject({
      code: 'network_error',
    });

    await expect(device.fetchWorkspace()).resolves.toMatchObject({ workspace: { id: first.workspaceId } });
  });

  test('the previous session ends', async () => {
    const { device, second } = await createTwoWorkspaces();
    const refreshToken = device.getRefreshToken();

    await device.session.switchWorkspace(second.workspaceId);

    await expect(refreshOnServer(refreshToken)).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('a request from before the switch is not retried in the new workspace', async () => {
    const { device, second } = await createTwoWorkspaces();
    const operation = vi.fn(async () => {
      await device.session.switchWorkspace(second.workspaceId);
      throw new ApiError('unauthorized');
    });

    await expect(device.session.runAuthorized(operation)).rejects.toMatchObject({ code: 'cancelled' });

    expect(operation).toHaveBeenCalledOnce();
  });
});
