import { expect, test } from 'vitest';
import { createMentionToken } from '@/contract/mentions';
import { notificationEndpoints, PEER_OFF_HOURS_TOPIC } from '@/contract/notifications';
import { postEndpoints } from '@/contract/posts';
import { changedEvent } from '@/contract/realtime';
import { todoEndpoints } from '@/contract/todos';
import { runSchedule } from '@/server/src/modules/notifications/notifications.module';
import { pinnedPostJob } from '@/server/src/modules/notifications/pinned-posts.jobs';
import type { TestAccount } from '../../support/accounts';
import { addVacation, sendClockAction, setServerTime } from '../../support/attendance';
import { getLastCallState, joinCall } from '../../support/calls';
import {
  createDirectChat,
  fetchNotificationState,
  listNotifications,
  notifyAnyway,
  setRoomLevel,
  updateSettings,
} from '../../support/notifications';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

// In Seoul.
const MONDAY_EVENING = '2027-03-08T09:00:00.000Z';
const TUESDAY_WORK_START = '2027-03-09T00:00:00.000Z';

/** Bob clocks out on Monday at 18:00. */
async function createClockedOutChat() {
  server.clock.setTime(MONDAY_EVENING);
  const chat = await createDirectChat(server);
  await sendClockAction(chat.bob, 'in');
  await sendClockAction(chat.bob, 'out');
  return chat;
}

async function fetchSummaryAtClockIn(account: TestAccount) {
  await sendClockAction(account, 'in');
  return (await fetchNotificationState(account)).summary;
}

function fetchPeerOffHours(account: TestAccount, id: string) {
  return account.callEndpoint(notificationEndpoints.getPeerOffHours, { params: { id } });
}

test('the other member of a direct chat sees when the off hours end', async () => {
  const { alice, directRoom } = await createClockedOutChat();
  expect(await fetchPeerOffHours(alice, directRoom.id)).toEqual({
    offHours: { reason: 'clockedOut', until: TUESDAY_WORK_START, timeZone: 'Asia/Seoul' },
  });
});

test('a clock-out is announced to direct chat peers only', async () => {
  const { alice, carol } = await createClockedOutChat();
  await Promise.all([alice.waitForPendingEvents(), carol.waitForPendingEvents()]);
  expect(alice.listPayloads(changedEvent)).toContainEqual({ topic: PEER_OFF_HOURS_TOPIC });
  expect(carol.listPayloads(changedEvent)).not.toContainEqual({ topic: PEER_OFF_HOURS_TOPIC });
});

test('a member outside the chat cannot read its off hours', async () => {
  const { carol, directRoom } = await createClockedOutChat();
  await expect(fetchPeerOffHours(carol, directRoom.id)).rejects.toMatchObject({ code: 'not_found' });
});

test('a new vacation moves the end of the off hours', async () => {
  const { bob } = await createClockedOutChat();
  await addVacation(bob, '2027-03-09');
  expect((await fetchNotificationState(bob)).offHours?.until).toBe('2027-03-10T00:00:00.000Z');
});

test('turning a switch off ends its off hours at once', async () => {
  const { bob } = await createClockedOutChat();
  await updateSettings(bob, { holdsAfterClockOut: false });
  expect((await fetchNotificationState(bob)).offHours).toBeNull();
});

test('quiet hours begin without any request', async () => {
  const { alice } = await createClockedOutChat();
  await updateSettings(alice, { holdsInQuietHours: true, quietHours: { start: '18:05', end: '07:00' } });
  server.clock.advanceMinutes(6);
  await runSchedule(server.getContext());
  await expect.poll(async () => (await fetchNotificationState(alice)).offHours?.reason).toBe('quietHours');
});

test('quiet hours of no length are refused', async () => {
  const { alice } = await createClockedOutChat();
  await expect(updateSettings(alice, { quietHours: { start: '22:00', end: '22:00' } })).rejects.toMatchObject(
    {
      fields: { 'quietHours.end': 'invalid' },
    },
  );
});

test('the summary counts held messages by room, with personal ones first', async () => {
  const { alice, bob, room, directRoom } = await createClockedOutChat();
  await alice.sendMessage(room.id, 'Notes are up');
  const { id: firstMessageId } = await alice.sendMessage(directRoom.id, 'Are you there?');
  await alice.sendMessage(directRoom.id, createMentionToken(bob.id));

  expect(await fetchSummaryAtClockIn(bob)).toMatchObject({
    counts: { messageCount: 3, mentionCount: 1 },
    rooms: [
      { roomId: directRoom.id, firstMessageId, messageCount: 2, mentionCount: 1 },
      { roomId: room.id, messageCount: 1, mentionCount: 0 },
    ],
  });
});

test('there is no summary of read or muted messages', async () => {
  const { alice, bob, room, directRoom } = await createClockedOutChat();
  await setRoomLevel(bob, room.id, 'muted');
  await alice.sendMessage(room.id, createMentionToken(bob.id));
  await bob.readRoom(directRoom.id, (await alice.sendMessage(directRoom.id, 'Read at home')).seq);

  expect(await fetchSummaryAtClockIn(bob)).toBeNull();
});

test('the summary counts replies only in followed threads', async () => {
  const { alice, bob, room } = await createClockedOutChat();
  await setRoomLevel(bob, room.id, 'mentions');
  for (const author of [alice, bob]) {
    const parent = await author.sendMessage(room.id, 'Question');
    await alice.sendMessage(room.id, 'Answer', { parentId: parent.id });
  }

  expect((await fetchSummaryAtClockIn(bob))?.counts.messageCount).toBe(1);
});

test('to-dos, pins and comments are held until the one summary', async () => {
  const { alice, bob } = await createClockedOutChat();
  await bob.callEndpoint(todoEndpoints.createTodo, {
    body: { title: 'Report', dueAt: '2027-03-08T09:05:00Z' },
  });
  const { post } = await bob.callEndpoint(postEndpoints.createPost, {
    body: { title: 'Plan', body: 'Text' },
  });
  await alice.callEndpoint(postEndpoints.createComment, {
    params: { id: post.id },
    body: { body: 'Agreed' },
  });
  await alice.callEndpoint(postEndpoints.pinPost, { params: { id: post.id }, body: { pinned: true } });
  const { jobQueue } = server.getContext();
  await expect.poll(() => jobQueue.getQueueSize(pinnedPostJob.name, { before: 'completed' })).toBe(0);
  server.clock.advanceMinutes(6);
  await runSchedule(server.getContext());

  await sendClockAction(bob, 'in');

  expect(await listNotifications(bob)).toMatchObject([
    { type: 'summary', counts: { todoCount: 1, pinnedPostCount: 1, commentCount: 1 } },
  ]);
});

test('concurrent schedule runs send one summary when work hours begin', async () => {
  const { alice, bob, directRoom } = await createClockedOutChat();
  await alice.sendMessage(directRoom.id, 'For tomorrow');

  server.clock.setTime(TUESDAY_WORK_START);
  await Promise.all([1, 2, 3].map(() => runSchedule(server.getContext())));

  await expect
    .poll(() => listNotifications(bob))
    .toMatchObject([{ type: 'summary', counts: { messageCount: 1 } }]);
});

test('the summary covers messages from before a restart', async () => {
  const { alice, bob, directRoom } = await createClockedOutChat();
  await alice.sendMessage(directRoom.id, 'For tomorrow');

  await server.restartServer();
  await setServerTime(server, TUESDAY_WORK_START, bob);
  await runSchedule(server.getContext());

  await expect
    .poll(() => fetchNotificationState(bob))
    .toMatchObject({ offHours: null, summary: { counts: { messageCount: 1 } } });
});

test('"Notify anyway" delivers a message once', async () => {
  const { alice, bob, directRoom } = await createClockedOutChat();
  const message = await alice.sendMessage(directRoom.id, 'The **site** is down');

  await Promise.all([notifyAnyway(alice, message.id), notifyAnyway(alice, message.id)]);

  expect(await listNotifications(bob)).toMatchObject([
    { type: 'urgentMessage', senderName: 'Alice Park', preview: 'The site is down' },
  ]);
});

test('"Notify anyway" is refused in a group', async () => {
  const { alice, room } = await createClockedOutChat();
  const message = await alice.sendMessage(room.id, 'Everyone, now');
  await expect(notifyAnyway(alice, message.id)).rejects.toMatchObject({ code: 'forbidden' });
});

test('"Notify anyway" is limited to five an hour in one chat', async () => {
  const { alice, directRoom } = await createClockedOutChat();
  const sendUrgentMessage = async () =>
    notifyAnyway(alice, (await alice.sendMessage(directRoom.id, 'Now')).id);
  for (let count = 0; count < 5; count += 1) await sendUrgentMessage();
  await expect(sendUrgentMessage()).rejects.toMatchObject({ code: 'rate_limited' });
});

test('a call does not ring in off hours', async () => {
  const { alice, bob, directRoom } = await createClockedOutChat();
  await joinCall(alice, directRoom.id);
  await expect.poll(() => getLastCallState(bob)).toMatchObject({ state: 'ringing', ringingMemberIds: [] });
});

test('"Notify anyway" makes a call ring', async () => {
  const { alice, bob, directRoom } = await createClockedOutChat();
  await joinCall(alice, directRoom.id);
  const [callMessage] = await alice.listMessages(directRoom.id);

  await notifyAnyway(alice, callMessage!.id);

  await expect.poll(() => getLastCallState(bob)).toMatchObject({ ringingMemberIds: [bob.id] });
  await expect.poll(() => listNotifications(bob)).toMatchObject([{ type: 'call', senderName: 'Alice Park' }]);
});
