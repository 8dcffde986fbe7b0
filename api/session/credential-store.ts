import { sendRequest } from '@/api/http/send-request';
import { readJson } from '@/api/storage/read-json';
import { authEndpoints } from '@/contract/auth';
import type { SessionPlatform } from './session-types';

const REFRESH_TOKEN_KEY = 'refresh-token';
const PENDING_SIGN_OUTS_KEY = 'pending-sign-outs';
const SIGN_OUT_TIMEOUT_MS = 5000;

type PendingSignOut = { serverUrl: string; refreshToken?: string };

export type CredentialStore = {
  /** `undefined` on the web, where the browser attaches the cookie. */
  readRefreshToken: () => Promise<string | undefined>;
  saveRefreshToken: (refreshToken: string | undefined) => Promise<void>;
  removeRefreshToken: () => Promise<void>;
  /** Keeps the refresh token only for revoking it, which may have to wait for the network. */
  queueSignOut: (serverUrl: string) => Promise<void>;
  sendPendingSignOuts: () => Promise<void>;
};

export function createCredentialStore({ credentialStorage, usesCookie }: SessionPlatform): CredentialStore {
  async function readRefreshToken(): Promise<string | undefined> {
    return (await credentialStorage.getItem(REFRESH_TOKEN_KEY)) ?? undefined;
  }

  async function listPendingSignOuts(): Promise<PendingSignOut[]> {
    return (await readJson<PendingSignOut[]>(credentialStorage, PENDING_SIGN_OUTS_KEY)) ?? [];
  }

  function savePendingSignOuts(signOuts: PendingSignOut[]): Promise<void> {
    if (signOuts.length === 0) return credentialStorage.removeItem(PENDING_SIGN_OUTS_KEY);
    return credentialStorage.setItem(PENDING_SIGN_OUTS_KEY, JSON.stringify(signOuts));
  }

  return {
    readRefreshToken,
    async saveRefreshToken(refreshToken) {
      if (refreshToken) await credentialStorage.setItem(REFRESH_TOKEN_KEY, refreshToken);
      // The new cookie replaced the old one, so a pending sign-out would now end the new session.
      if (usesCookie) await savePendingSignOuts([]);
    },
    removeRefreshToken: () => credentialStorage.removeItem(REFRESH_TOKEN_KEY),
    async queueSignOut(serverUrl) {
      const signOut = { serverUrl, refreshToken: await readRefreshToken() };
      await savePendingSignOuts([...(await listPendingSignOuts()), signOut]);
    },
    async sendPendingSignOuts() {
      const failedSignOuts: PendingSignOut[] = [];
      for (const { serverUrl, refreshToken } of await listPendingSignOuts()) {
        const body = { refreshToken, useCookie: usesCookie };
        try {
          await sendRequest({ serverUrl }, authEndpoints.signOut, { body }, { timeout: SIGN_OUT_TIMEOUT_MS });
        } catch {
          failedSignOuts.push({ serverUrl, refreshToken });
        }
      }
      await savePendingSignOuts(failedSignOuts);
    },
  };
}
