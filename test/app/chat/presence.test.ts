import { describe, expect, test } from 'vitest';
import { ApiError } from '@/api/http/api-error';
import {
  presenceEvent,
  presenceSnapshotEvent,
  sendTypingEvent,
  TYPING_INTERVAL_MS,
  TYPING_TIMEOUT_MS,
  typingEvent,
} from '@/contract/presence';
import { patchEvents } from '@/contract/sync';
import { buildMessage, buildPatch, PEER_ID, ROOM_ID } from '../../support/chat-fixtures';
import { advanceTime, setUpFakeTimers, startFakeChat } from '../../support/fake-chat-services';

setUpFakeTimers();

describe('presence', () => {
  async function watchOnlinePeer() {
    const { socket, presence } = await startFakeChat();
    const stubSnapshot = (onlineMemberIds: string[]) =>
      socket.stubEvent(presenceSnapshotEvent, () => ({ onlineMemberIds, attendanceStatuses: {} }));
    stubSnapshot([PEER_ID]);
    presence.watchMember(PEER_ID);
    await advanceTime();
    return {
      socket,
      stubSnapshot,
      isPeerOnline: () => presence.store.getState().presenceByMemberId[PEER_ID]?.isOnline,
    };
  }

  test('is requested for a displayed member', async () => {
    const { isPeerOnline } = await watchOnlinePeer();
    expect(isPeerOnline()).toBe(true);
  });

  test('follows events', async () => {
    const { socket, isPeerOnline } = await watchOnlinePeer();
    socket.deliverEvent(presenceEvent, { updates: [{ memberId: PEER_ID, isOnline: false }] });
    expect(isPeerOnline()).toBe(false);
  });

  test('is requested again after a reconnect', async () => {
    const { socket, stubSnapshot, isPeerOnline } = await watchOnlinePeer();
    socket.setReachable(false);
    stubSnapshot([]);
    socket.setReachable(true);
    await advanceTime();
    expect(isPeerOnline()).toBe(false);
  });

  test('is requested again at the next display after a failed request', async () => {
    const { socket, presence } = await startFakeChat();
    socket.stubEvent(presenceSnapshotEvent, () => Promise.reject(new ApiError('unavailable')));
    presence.watchMember(PEER_ID);
    await advanceTime(1000);

    socket.stubEvent(presenceSnapshotEvent, () => ({ onlineMemberIds: [PEER_ID], attendanceStatuses: {} }));
    presence.watchMember(PEER_ID);
    await advanceTime(1000);

    expect(presence.store.getState().presenceByMemberId[PEER_ID]?.isOnline).toBe(true);
  });

  test('is requested again when the server reports it stale', async () => {
    const { socket, stubSnapshot, isPeerOnline } = await watchOnlinePeer();
    stubSnapshot([]);
    socket.deliverEvent(presenceEvent, { updates: [], isOnlineStale: true });
    await advanceTime(10_000);
    expect(isPeerOnline()).toBe(false);
  });
});

describe('typing', () => {
  async function receiveTyping() {
    const { socket, typing } = await startFakeChat();
    socket.deliverEvent(typingEvent, { roomId: ROOM_ID, parentId: null, memberId: PEER_ID });
    return {
      socket,
      listTypingIds: () => typing.store.getState().typingMembers.map(({ memberId }) => memberId),
    };
  }

  test('is shown until its timeout', async () => {
    const { listTypingIds } = await receiveTyping();
    await advanceTime(TYPING_TIMEOUT_MS - 1);
    expect(listTypingIds()).toEqual([PEER_ID]);
    await advanceTime(1);
    expect(listTypingIds()).toEqual([]);
  });

  test("ends when the member's message arrives", async () => {
    const { socket, listTypingIds } = await receiveTyping();
    socket.deliverEvent(patchEvents.messageNew, buildPatch([buildMessage(1)]));
    expect(listTypingIds()).toEqual([]);
  });

  test('is reported once per interval', async () => {
    const { socket, typing } = await startFakeChat();
    for (const delayMs of [0, TYPING_INTERVAL_MS - 1, 1]) {
      await advanceTime(delayMs);
      typing.reportTyping({ roomId: ROOM_ID });
    }
    expect(socket.listEmittedPayloads(sendTypingEvent)).toHaveLength(2);
  });
});
