import type { Page } from '@playwright/test';
import { roomEndpoints } from '@/contract/rooms';
import { expect, PC_WIDTH } from '../e2e/support';
import { expectDecodingStreams, joinCall, pressButton, shareScreen } from '../e2e/support/calls';
import { sampleIncomingStreams } from '../e2e/support/webrtc-statistics';
import { startJanus } from './support/janus';
import { namespaceTest } from './support/namespace-test';

const MEDIUM_LAYER_WIDTH = 480;

const test = namespaceTest.extend({
  serverSettings: async ({ namespace }, provide) => {
    const janus = await startJanus(namespace);
    await provide(janus.settings);
    await janus.stopProgram();
  },
});

/** `NaN` while no video is being decoded. */
async function readFrameWidth(page: Page) {
  const streams = await sampleIncomingStreams(page);
  return streams.find(({ frameCount }) => frameCount > 0)?.frameWidth ?? NaN;
}

test('three participants decode audio, video and a shared screen through Janus', async ({ startMeeting }) => {
  const [presenter, ...viewers] = (await startMeeting(['Bob Tanaka', 'Carol Nguyen'])).pages;

  await shareScreen(presenter);

  await Promise.all(viewers.map((page) => expectDecodingStreams(page, { audio: 2, video: 3 })));
});

test('video is received only while its tile is visible', async ({ startMeeting }) => {
  const [page] = (await startMeeting(['Bob Tanaka'])).pages;

  await pressButton(page, 'Back');
  await expectDecodingStreams(page, { audio: 1, video: 0 });

  await pressButton(page, 'Return to the call');
  await expectDecodingStreams(page, { audio: 1, video: 1 });
});

test('a larger tile receives a higher simulcast layer', async ({ startMeeting }) => {
  const [page] = (await startMeeting(['Bob Tanaka'])).pages;
  await expect.poll(() => readFrameWidth(page)).toBeLessThanOrEqual(MEDIUM_LAYER_WIDTH);

  await page.setViewportSize({ width: PC_WIDTH, height: 600 });

  await expect.poll(() => readFrameWidth(page)).toBeGreaterThan(MEDIUM_LAYER_WIDTH);
});

test('a participant who leaves and joins again is received again', async ({ startMeeting }) => {
  const { pages } = await startMeeting(['Bob Tanaka']);

  await pressButton(pages[1], 'Leave');
  await joinCall(pages[1], 'Video meeting');

  await Promise.all(pages.map((page) => expectDecodingStreams(page, { audio: 1, video: 1 })));
});

test('a removed member stops receiving media even if the app keeps its connections', async ({
  admin,
  startMeeting,
}) => {
  const { pages, accounts, roomId } = await startMeeting(['Bob Tanaka']);
  await pages[1].evaluate('void (RTCPeerConnection.prototype.close = () => {})');

  await admin.callEndpoint(roomEndpoints.removeRoomMember, {
    params: { id: roomId, memberId: accounts[1].id },
  });

  await expectDecodingStreams(pages[1], { audio: 0, video: 0 });
});

test('a meeting recovers from a change of network address', async ({ startMeeting, namespace }) => {
  const { pages } = await startMeeting(['Bob Tanaka']);

  namespace.removeAddress();
  await expectDecodingStreams(pages[0], { audio: 0, video: 0 });
  namespace.assignAddress();

  await Promise.all(pages.map((page) => expectDecodingStreams(page, { audio: 1, video: 1 })));
});

test('a meeting recovers from a server crash, which ends its Janus sessions', async ({
  startMeeting,
  server,
}) => {
  const { pages } = await startMeeting(['Bob Tanaka']);

  await server.stopServer();
  await expectDecodingStreams(pages[0], { audio: 0, video: 0 });
  await server.startServer();

  await Promise.all(pages.map((page) => expectDecodingStreams(page, { audio: 1, video: 1 })));
});
