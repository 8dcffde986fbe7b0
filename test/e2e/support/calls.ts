import { expect, type Page } from '@playwright/test';
import { type RoomCreation, roomEndpoints } from '@/contract/rooms';
import { addMember, type TestAccount } from '../../support/accounts';
import { CHROMIUM_ARGUMENTS, findChromium } from './chromium';
import { countDecodingStreams, recordPeerConnections } from './webrtc-statistics';

const SHARED_TAB_TITLE = 'Shared slides';

export const MEDIA_PERMISSIONS = ['microphone', 'camera'];
export const MEDIA_TIMEOUT_MS = 60_000;

/** Chromium with a generated camera and microphone. The low frame rate keeps encoding cheap. */
export function createMediaLaunchOptions({ executablePath = findChromium(), usesLoopback = true } = {}) {
  const args = [
    ...CHROMIUM_ARGUMENTS,
    '--use-fake-device-for-media-stream=fps=5',
    `--auto-select-tab-capture-source-by-title=${SHARED_TAB_TITLE}`,
  ];
  if (usesLoopback) args.push('--allow-loopback-in-peer-connection');
  return { executablePath, args };
}

/** A room of `admin` and one new member per name. */
export async function createCallRoom(admin: TestAccount, type: RoomCreation['type'], names: string[]) {
  const others = await Promise.all(names.map((name) => addMember(admin, name)));
  const body = { type, name: type === 'direct' ? null : 'Launch', memberIds: others.map(({ id }) => id) };
  const { room } = await admin.callEndpoint(roomEndpoints.createRoom, { body });
  return { roomId: room.id, roomPath: `/chats/${room.id}`, accounts: [admin, ...others] };
}

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Presses a button that starts or joins a call, and waits for the server to accept it. */
export async function joinCall(page: Page, buttonName: string) {
  await recordPeerConnections(page);
  await pressButton(page, buttonName);
  await expect(page.getByText(/^(Calling…|\d\d:\d\d · .*)$/).first()).toBeVisible({
    timeout: MEDIA_TIMEOUT_MS,
  });
}

/** Shares a tab that changes constantly, because a still picture produces almost no frames. */
export async function shareScreen(page: Page) {
  const tab = await page.context().newPage();
  await tab.setViewportSize({ width: 480, height: 270 });
  await tab.setContent(`
    <title>${SHARED_TAB_TITLE}</title><h1></h1>
    <script>setInterval(() => (document.querySelector('h1').textContent = Date.now()), 200)</script>`);
  await page.bringToFront();
  await pressButton(page, 'Share screen');
}

/** Waits until exactly `expected` streams of each kind are being decoded at the same time. */
export async function expectDecodingStreams(page: Page, expected: { audio: number; video: number }) {
  await expect
    .poll(() => countDecodingStreams(page), { timeout: MEDIA_TIMEOUT_MS, intervals: [0] })
    .toEqual(expected);
}
