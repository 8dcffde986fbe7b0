import type { Browser, BrowserContext, BrowserContextOptions } from '@playwright/test';
import { authEndpoints } from '@/contract/auth';
import type { Language } from '@/contract/languages';
import { type TestAccount, verifyEmail } from '../../support/accounts';

export const PHONE_WIDTH = 360;
export const PC_WIDTH = 1440;

export type DeviceOptions = BrowserContextOptions & { width?: number; language?: Language };

/** Chromium itself logs these for a refused request or a lost connection, which tests cause on purpose. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource: (net::|.* status of 4)|WebSocket connection to)/;

/** A browser profile with the cookie and stored identity that signing in as `account` leaves. */
export async function createDeviceContext(
  browser: Browser,
  serverUrl: string,
  account: TestAccount | null,
  { width = PC_WIDTH, language, ...contextOptions }: DeviceOptions,
) {
  const identity = {
    serverUrl,
    member: account?.member ?? null,
    historyId: account?.historyId,
    endReason: null,
  };
  const localStorage = [{ name: 'session', value: JSON.stringify(identity) }];
  if (language) localStorage.push({ name: 'language', value: language });

  const context = await browser.newContext({
    baseURL: serverUrl,
    viewport: { width, height: width === PHONE_WIDTH ? 760 : 900 },
    colorScheme: 'dark',
    timezoneId: 'Asia/Seoul',
    storageState: { cookies: [], origins: [{ origin: serverUrl, localStorage }] },
    ...contextOptions,
  });
  if (account) {
    const { ticket } = await verifyEmail(account.server, account.member.email);
    const data = { ticket, workspaceId: account.member.workspaceId, useCookie: true };
    await context.request.post(authEndpoints.createSession.path, { data, failOnStatusCode: true });
  }
  return context;
}

/** Appends the uncaught exceptions and console errors of every page in `context` to `errors`. */
export function collectPageErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', (webError) => errors.push(String(webError.error().stack ?? webError.error())));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) errors.push(message.text());
  });
}
