import { afterAll, describe, expect, test } from 'vitest';
import { generateVAPIDKeys } from 'web-push';
import { authEndpoints } from '@/contract/auth';
import { createMentionToken } from '@/contract/mentions';
import { notificationEndpoints, type WebPushSubscription } from '@/contract/notifications';
import { queueDigests } from '@/server/src/modules/notifications/digest.service';
import { flushMessageBatch } from '@/server/src/modules/notifications/message-batches';
import { waitForPushes } from '@/server/src/modules/notifications/push.service';
import { startPushService, verifyVapidToken } from '../../fakes/push-service';
import { addMember, createAdmin, deactivateMember, type TestAccount } from '../../support/accounts';
import { sendClockAction } from '../../support/attendance';
import { connectChatMember } from '../../support/chat';
import { updateSettings } from '../../support/notifications';
import { setUpTestServer } from '../../support/test-server';
import { countDigestJobs } from './digest-jobs';

const vapidKeys = generateVAPIDKeys();
const VAPID_SETTINGS = {
  VAPID_PUBLIC_KEY: vapidKeys.publicKey,
  VAPID_PRIVATE_KEY: vapidKeys.privateKey,
  VAPID_SUBJECT: 'mailto:ops@example.com',
};
const defaultServer = setUpTestServer({ ...VAPID_SETTINGS, OUTBOUND_ALLOW: '127.0.0.1' });
const pushService = await startPushService();
afterAll(pushService.close);

function saveSubscription(account: TestAccount, body: WebPushSubscription) {
  return account.callEndpoint(notificationEndpoints.savePushSubscription, { body });
}

/** A group in which Bob has a push subscription and no socket. */
async function createClosedApp({ server = defaultServer, status = 201 } = {}) {
  const alice = await connectChatMember(await createAdmin(server));
  const bob = await addMember(alice);
  const room = await alice.createRoom('group', [bob]);
  const browser = pushService.createSubscriber(status);
  await saveSubscription(bob, browser.subscription);

  async function sendAndFlush(...bodies: string[]) {
    await Promise.all(bodies.map((body) => alice.sendMessage(room.id, body)));
    await flushMessageBatch(server.getContext());
    await waitForPushes(server.getContext());
  }
  const listPushed = () => browser.listPayloads().map(({ notification }) => notification);
  return { alice, bob, room, browser, sendAndFlush, listPushed };
}

test('a closed app receives a payload that only its keys decrypt', async () => {
  const { bob, room, browser, sendAndFlush } = await createClosedApp();

  await sendAndFlush(`${createMentionToken(bob.id)} the quote is ready`);

  const notification = {
    roomId: room.id,
    senderName: 'Alice Park',
    preview: '@Bob Tanaka the quote is ready',
  };
  await expect.poll(browser.listPayloads).toMatchObject([{ language: 'en', notification }]);
  expect(browser.requests[0]!.body.includes('quote')).toBe(false);
});

test('a push carries a VAPID signature for its push service', async () => {
  const { browser, sendAndFlush } = await createClosedApp();
  await sendAndFlush('Hello');
  await expect.poll(() => browser.requests).toHaveLength(1);

  const claims = await verifyVapidToken(browser.requests[0]!, vapidKeys.publicKey);

  expect(claims).toMatchObject({ aud: pushService.url, sub: 'mailto:ops@example.com' });
});

test('a burst of messages is coalesced', async () => {
  const { sendAndFlush, listPushed } = await createClosedApp();

  await sendAndFlush(...Array.from({ length: 10 }, (_, index) => `Message ${index}`));

  await expect.poll(listPushed).toContainEqual(expect.objectContaining({ preview: 'Message 9' }));
  // The server's own timer can split the burst once.
  expect(listPushed().length).toBeLessThanOrEqual(2);
});

test('the longest message fits the size limit of push services', async () => {
  const { browser, sendAndFlush } = await createClosedApp();
  await sendAndFlush('😀'.repeat(5000));
  await expect.poll(() => browser.requests[0]?.body.length).toBeLessThan(4096);
});

test('a hidden preview is absent from the payload', async () => {
  const { bob, sendAndFlush, listPushed } = await createClosedApp();
  await updateSettings(bob, { showsPreviews: false });
  await sendAndFlush('Salary review');
  await expect.poll(listPushed).toMatchObject([{ preview: '' }]);
});

test('a preview does not name a member of another workspace', async () => {
  const { sendAndFlush, listPushed } = await createClosedApp();
  const nonMember = await createAdmin(defaultServer, { name: 'Olga Outsider' });
  await sendAndFlush(createMentionToken(nonMember.id));
  await expect.poll(listPushed).toMatchObject([{ preview: '@' }]);
});

test('off hours replace the pushes with one summary', async () => {
  const { bob, sendAndFlush, listPushed } = await createClosedApp();
  await sendClockAction(bob, 'in');
  await sendClockAction(bob, 'out');
  await sendAndFlush('One', 'Two');

  await sendClockAction(bob, 'in');

  await expect.poll(listPushed).toMatchObject([{ type: 'summary', counts: { messageCount: 2 } }]);
});

type ClosedApp = Awaited<ReturnType<typeof createClosedApp>>;

test.each<[string, (app: ClosedApp) => Promise<unknown>]>([
  ['the app connects', ({ bob }) => bob.connectSocket()],
  [
    'a sign-out',
    ({ bob }) => bob.callEndpoint(authEndpoints.signOut, { body: { refreshToken: bob.refreshToken } }),
  ],
  ['a deactivation', ({ alice, bob }) => deactivateMember(alice, bob.id)],
])('nothing is pushed after %s', async (_title, changeState) => {
  const app = await createClosedApp();
  await changeState(app);
  await app.sendAndFlush('Hello');
  expect(app.browser.requests).toEqual([]);
});

test.each([403, 410])('an endpoint that answers %i is dropped', async (status) => {
  const { browser, sendAndFlush } = await createClosedApp({ status });
  await sendAndFlush('One');
  await expect.poll(() => browser.requests).toHaveLength(1);
  await waitForPushes(defaultServer.getContext());

  await sendAndFlush('Two');

  expect(browser.requests).toHaveLength(1);
});

test('an endpoint moves to the next member who signs in on that browser', async () => {
  const { alice, browser, sendAndFlush } = await createClosedApp();
  await saveSubscription(await addMember(alice, 'Carol Nguyen'), browser.subscription);
  await sendAndFlush('For Bob');
  expect(browser.requests).toEqual([]);
});

/** Mentions Bob, and returns his number of digests once the mention is old enough for one. */
async function countDigestsAfterMention({ bob, sendAndFlush }: Awaited<ReturnType<typeof createClosedApp>>) {
  await sendAndFlush(createMentionToken(bob.id));
  defaultServer.clock.advanceMinutes(16);
  await queueDigests(defaultServer.getContext());
  return countDigestJobs(defaultServer, bob.id);
}

test('a member with push gets no e-mail digest', async () => {
  expect(await countDigestsAfterMention(await createClosedApp())).toBe(0);
});

test('a member whose push service answers 503 gets the e-mail digest', async () => {
  expect(await countDigestsAfterMention(await createClosedApp({ status: 503 }))).toBe(1);
});

test('a member whose push service is unreachable gets the e-mail digest', async () => {
  const closedApp = await createClosedApp();
  const stoppedService = await startPushService();
  await saveSubscription(closedApp.bob, stoppedService.createSubscriber().subscription);
  await stoppedService.close();

  expect(await countDigestsAfterMention(closedApp)).toBe(1);
});

test('a public key that is not on the curve is refused', async () => {
  const { bob, browser } = await createClosedApp();
  const keys = { ...browser.subscription.keys, p256dh: `B${'A'.repeat(86)}` };
  await expect(saveSubscription(bob, { ...browser.subscription, keys })).rejects.toMatchObject({
    fields: { 'keys.p256dh': 'invalid' },
  });
});

describe('without OUTBOUND_ALLOW', () => {
  const server = setUpTestServer(VAPID_SETTINGS);

  test('a private endpoint is not contacted', async () => {
    const { browser, sendAndFlush } = await createClosedApp({ server });
    await sendAndFlush('Hello');
    expect(browser.requests).toEqual([]);
  });
});
