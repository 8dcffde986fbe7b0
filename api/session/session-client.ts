import type { StoreApi } from 'zustand/vanilla';
import { ApiError, hasErrorCode, isAuthenticationError } from '@/api/http/api-error';
import { sendRequest } from '@/api/http/send-request';
import { authEndpoints, type SessionGrant } from '@/contract/auth';
import type { Member } from '@/contract/members';
import { noop } from '@/tree-shaken/es-toolkit';
import { type AccessToken, decodeAccessToken, isAccessTokenUsable } from './access-token';
import { createCredentialStore } from './credential-store';
import { createIdentityStore, IDENTITY_STORAGE_KEY } from './identity-store';
import type { SessionEndReason, SessionPlatform, SessionState } from './session-types';

type RequestGrant = (transport: { useCookie: boolean }) => Promise<SessionGrant>;

export type SessionClient = {
  store: StoreApi<SessionState>;
  /** Loads the stored identity. It needs no network. */
  restoreSession: () => Promise<void>;
  getServerUrl: () => string;
  /** Returns the token in memory, or refreshes it when it is missing or about to expire. */
  getAccessToken: () => Promise<string>;
  /** Concurrent callers share one request. A refusal ends the session; a network failure does not. */
  refreshAccessToken: () => Promise<string>;
  /** Runs `operation` with an access token, with one refresh and one retry if the token is refused. */
  runAuthorized: <T>(operation: (accessToken: string) => Promise<T>) => Promise<T>;
  signIn: (serverUrl: string, requestGrant: RequestGrant) => Promise<void>;
  switchWorkspace: (workspaceId: string) => Promise<void>;
  signOut: () => Promise<void>;
  /** Revokes the sessions that were signed out while the server was unreachable. */
  sendPendingSignOuts: () => Promise<void>;
  /** Replaces the signed-in member's row if `member` is a newer revision of it. */
  updateMember: (member: Member) => Promise<void>;
};

function getEndReason(error: unknown): SessionEndReason {
  if (hasErrorCode(error, 'member_deactivated')) return 'deactivated';
  return hasErrorCode(error, 'session_revoked') ? 'revoked' : 'expired';
}

export function createSessionClient(platform: SessionPlatform): SessionClient {
  const { store, loadIdentity, saveIdentity } = createIdentityStore(platform);
  const credentials = createCredentialStore(platform);
  const transport = { useCookie: platform.usesCookie };
  let accessToken: AccessToken | null = null;
  let pendingRefresh: Promise<string> | null = null;

  /** Every change to the identity or the refresh token holds this lock, which all tabs share. */
  function runLocked<T>(task: () => Promise<T>): Promise<T> {
    return platform.runExclusive('session', task);
  }

  function getMemberId(): string | undefined {
    return store.getState().member?.id;
  }

  function getServerUrl(): string {
    const { serverUrl } = store.getState();
    if (!serverUrl) throw new Error('serverUrl is unset before the first sign-in.');
    return serverUrl;
  }

  /** Stops work that began for one member from continuing as another. */
  function assertSignedInAs(memberId: string | undefined): void {
    if (memberId && memberId === getMemberId()) return;
    throw new ApiError('cancelled', { message: 'The session that started the request has ended.' });
  }

  /** Stops a request that may carry a cursor from before the server was restored. */
  function assertSameHistory(historyId: string | undefined): void {
    if (historyId === store.getState().historyId) return;
    throw new ApiError('cancelled', { message: 'The server was restored after the request started.' });
  }

  async function acceptGrant(serverUrl: string, grant: SessionGrant): Promise<void> {
    await credentials.saveRefreshToken(grant.refreshToken);
    accessToken = decodeAccessToken(grant);
    await saveIdentity({ serverUrl, member: grant.member, historyId: grant.historyId, endReason: null });
  }

  async function endSession(endReason: SessionEndReason): Promise<void> {
    accessToken = null;
    await saveIdentity({ serverUrl: getServerUrl(), member: null, endReason });
    await credentials.removeRefreshToken();
  }

  async function rotateTokens(): Promise<string> {
    const memberId = getMemberId();
    // Another tab may have signed out or switched while this one waited for the lock.
    await loadIdentity();
    assertSignedInAs(memberId);
    const serverUrl = getServerUrl();
    const body = { ...transport, refreshToken: await credentials.readRefreshToken() };
    try {
      const grant = await sendRequest({ serverUrl }, authEndpoints.refreshSession, { body });
      await acceptGrant(serverUrl, grant);
      return grant.accessToken;
    } catch (error) {
      if (isAuthenticationError(error)) await endSession(getEndReason(error));
      throw error;
    }
  }

  async function refreshAccessToken(): Promise<string> {
    const memberId = getMemberId();
    pendingRefresh ??= runLocked(rotateTokens).finally(() => {
      pendingRefresh = null;
    });
    const token = await pendingRefresh;
    assertSignedInAs(memberId);
    return token;
  }

  async function getAccessToken(): Promise<string> {
    if (accessToken && isAccessTokenUsable(accessToken, store.getState())) return accessToken.value;
    return refreshAccessToken();
  }

  async function runAuthorized<T>(
    operation: (token: string) => Promise<T>,
    historyId: string | undefined,
    isRetry = false,
  ): Promise<T> {
    const memberId = getMemberId();
    const token = await getAccessToken();
    assertSameHistory(historyId);
    try {
      return await operation(token);
    } catch (error) {
      if (!isAuthenticationError(error)) throw error;
      assertSignedInAs(memberId);
      if (accessToken?.value === token) accessToken = null;
      if (!isRetry) return runAuthorized(operation, historyId, true);
      await runLocked(async () => {
        if (getMemberId() === memberId) await endSession(getEndReason(error));
      });
      throw error;
    }
  }

  function sendPendingSignOuts(): Promise<void> {
    return runLocked(credentials.sendPendingSignOuts);
  }

  return {
    store,
    getServerUrl,
    getAccessToken,
    refreshAccessToken,
    runAuthorized: (operation) => runAuthorized(operation, store.getState().historyId),
    sendPendingSignOuts,
    async restoreSession() {
      await loadIdentity();
      platform.watchStorageKey?.(IDENTITY_STORAGE_KEY, () => void loadIdentity());
    },
    signIn: (serverUrl, requestGrant) =>
      runLocked(async () => {
        await credentials.sendPendingSignOuts();
        await acceptGrant(serverUrl, await requestGrant(transport));
      }),
    switchWorkspace: (workspaceId) =>
      runLocked(async () => {
        const target = { serverUrl: getServerUrl(), accessToken: await rotateTokens() };
        const body = { ...transport, workspaceId };
        await acceptGrant(
          target.serverUrl,
          await sendRequest(target, authEndpoints.switchWorkspace, { body }),
        );
        // If this fails, the previous session expires unused, because its refresh token was replaced.
        await sendRequest(target, authEndpoints.endSession).catch(noop);
      }),
    signOut: () =>
      runLocked(async () => {
        await credentials.queueSignOut(getServerUrl());
        await endSession('signedOut');
        await credentials.sendPendingSignOuts();
      }),
    updateMember: (member) =>
      runLocked(async () => {
        await loadIdentity();
        const { serverUrl, historyId, member: current } = store.getState();
        if (current?.id !== member.id || current.rev >= member.rev) return;
        await saveIdentity({ serverUrl, member, historyId, endReason: null });
      }),
  };
}
