import { expect, test } from 'vitest';
import { createMentionToken, EVERYONE } from '@/contract/mentions';
import { presenceSnapshotEvent } from '@/contract/presence';
import { queueDigests, sendDigestMail } from '@/server/src/modules/notifications/digest.service';
import { addMember, createAdmin, refreshAccount } from '../../support/accounts';
import { sendClockAction } from '../../support/attendance';
import { connectChatMember } from '../../support/chat';
import { setRoomLevel, updateSettings } from '../../support/notifications';
import { setUpTestServer } from '../../support/test-server';
import { countDigestJobs, listDigestJobs } from './digest-jobs';

const server = setUpTestServer();

/** On a Monday evening in Seoul, Alice sends a direct message to Bob, who has no socket. */
async function createUnreadMessage() {
  server.clock.setTime('2027-03-08T09:00:00.000Z');
  const alice = await connectChatMember(await createAdmin(server));
  const bob = await addMember(alice);
  const room = await alice.createRoom('direct', [bob]);
  return { alice, bob, room, message: await alice.sendMessage(room.id, 'Confidential figures') };
}

async function advanceAndScan(minuteCount: number) {
  server.clock.advanceMinutes(minuteCount);
  await Promise.all([queueDigests(server.getContext()), queueDigests(server.getContext())]);
}

test('a digest has the senders, counts and links of direct messages and mentions, and no text', async () => {
  const { alice, bob, room, message } = await createUnreadMessage();
  const group = await alice.createRoom('group', [bob], { name: 'Launch' });
  await alice.sendMessage(group.id, 'Not addressed to anyone');
  const mention = await alice.sendMessage(group.id, `${createMentionToken(bob.id)} see this`);
  await alice.sendMessage(group.id, createMentionToken(EVERYONE));

  await advanceAndScan(16);

  const { subject, text } = await server.mailbox.waitForMail(bob.member.email, /unread/);
  expect(subject).toBe('Madang: 3 unread messages');
  expect(text?.trim().split('\n\n')).toEqual([
    `Alice Park: 1 unread message\n${server.url}/app/chats/${room.id}?message=${message.id}`,
    `Alice Park (Launch): 2 unread messages\n${server.url}/app/chats/${group.id}?message=${mention.id}`,
    `To stop these e-mails, open your notification settings:\n${server.url}/app/settings/notifications`,
  ]);
});

test('a digest waits for 15 minutes', async () => {
  const { bob } = await createUnreadMessage();
  await advanceAndScan(14);
  expect(await countDigestJobs(server, bob.id)).toBe(0);
  await advanceAndScan(2);
  expect(await countDigestJobs(server, bob.id)).toBe(1);
});

test('a message is in one digest, across scans and restarts', async () => {
  const { bob } = await createUnreadMessage();
  await advanceAndScan(16);
  await server.restartServer();
  await advanceAndScan(60);
  expect(await countDigestJobs(server, bob.id)).toBe(1);
});

test('a digest is held until the off hours end', async () => {
  const { bob } = await createUnreadMessage();
  await sendClockAction(bob, 'in');
  await sendClockAction(bob, 'out');
  await advanceAndScan(16);
  expect(await countDigestJobs(server, bob.id)).toBe(0);

  await sendClockAction(await refreshAccount(bob), 'in');
  await advanceAndScan(0);

  expect(await countDigestJobs(server, bob.id)).toBe(1);
});

test('a digest that is retried in off hours is queued again when they end', async () => {
  const { bob } = await createUnreadMessage();
  await advanceAndScan(16);
  const [jobData] = await listDigestJobs(server, bob.id);
  const account = await refreshAccount(bob);
  await sendClockAction(account, 'in');
  await sendClockAction(account, 'out');
  await sendDigestMail(server.getContext(), jobData);

  await sendClockAction(account, 'in');
  await advanceAndScan(0);

  expect(await listDigestJobs(server, bob.id)).toMatchObject([
    { mail: jobData.mail },
    { mail: jobData.mail },
  ]);
});

type UnreadMessage = Awaited<ReturnType<typeof createUnreadMessage>>;

async function connectDevice({ bob }: UnreadMessage) {
  const device = await bob.connectSocket();
  await expect
    .poll(() => device.emitEvent(presenceSnapshotEvent, { memberIds: [bob.id] }))
    .toMatchObject({ onlineMemberIds: [bob.id] });
}

test.each<[string, (scenario: UnreadMessage) => Promise<unknown>]>([
  [
    'read the message',
    ({ bob, room, message }) =>
      connectChatMember(bob).then(async (device) => {
        await device.readRoom(room.id, message.seq);
        device.socket.close();
      }),
  ],
  ['muted the chat', ({ bob, room }) => setRoomLevel(bob, room.id, 'muted')],
  ['turned digests off', ({ bob }) => updateSettings(bob, { sendsDigest: false })],
  ['has a connected device', connectDevice],
])('a member who %s gets no digest', async (_title, changeState) => {
  const scenario = await createUnreadMessage();
  await changeState(scenario);
  await advanceAndScan(16);
  expect(await countDigestJobs(server, scenario.bob.id)).toBe(0);
});
