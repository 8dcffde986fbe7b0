import { describe, expect, test, vi } from 'vitest';
import { readRoomEvent } from '@/contract/messages';
import { membershipChangedEvent, patchEvents, syncEvent } from '@/contract/sync';
import { PERIODIC_SYNC_INTERVAL_MS } from '@/services/chat/chat-services';
import { getRoomSummary } from '@/services/sync';
import { MAX_IDLE_ROOM_MESSAGE_COUNT } from '@/services/sync/sync-engine';
import {
  buildMembership,
  buildMessage,
  buildMessages,
  buildPatch,
  buildResetResponse,
  PEER_ID,
  ROOM_ID,
} from '../../support/chat-fixtures';
import { advanceTime, setUpFakeTimers, startFakeChat } from '../../support/fake-chat-services';

setUpFakeTimers();

/** A synced room with the unread messages 1 to 3. */
async function startEngine() {
  const chat = await startFakeChat({ rooms: [{ messages: buildMessages(1, 3) }] });
  const initialSyncCount = chat.socket.listEmittedPayloads(syncEvent).length;
  return { ...chat, listNewSyncs: () => chat.socket.listEmittedPayloads(syncEvent).slice(initialSyncCount) };
}

describe('a patch', () => {
  test('at or below the cursor notifies no subscriber', async () => {
    const { socket, sync } = await startEngine();
    const listener = vi.fn();
    sync.store.subscribe(listener);
    socket.deliverEvent(patchEvents.messageNew, buildPatch([buildMessage(3)]));
    expect(listener).not.toHaveBeenCalled();
  });

  test('after a gap causes a sync from the old cursor', async () => {
    const { socket, listNewSyncs } = await startEngine();
    socket.deliverEvent(patchEvents.messageNew, buildPatch([buildMessage(5)]));
    await advanceTime();
    expect(listNewSyncs()).toMatchObject([{ rooms: { [ROOM_ID]: { rev: 3 } } }]);
  });

  test('with only receipts keeps the identity of the message list', async () => {
    const { socket, getRoomState } = await startEngine();
    const { messages } = getRoomState();
    const receipt = { roomId: ROOM_ID, memberId: PEER_ID, lastReadSeq: 3, hasLeft: false, rev: 4 };
    socket.deliverEvent(patchEvents.receiptRead, {
      roomId: ROOM_ID,
      fromRev: 3,
      toRev: 4,
      lastSeq: 3,
      members: [receipt],
      messages: [],
    });
    expect(getRoomState().members).toContainEqual(receipt);
    expect(getRoomState().messages).toBe(messages);
  });

  test('does not replace a newer acknowledged row', async () => {
    const { socket, sync, getRoomState } = await startEngine();
    sync.acceptMessage(buildMessage(3, { rev: 5, body: 'second edit' }));
    socket.deliverEvent(
      patchEvents.roomChanged,
      buildPatch([buildMessage(3, { rev: 4, body: 'first edit' })]),
    );
    expect(getRoomState().messages.at(-1)?.body).toBe('second edit');
  });
});

describe('a sync', () => {
  test('is shared by a burst of gaps', async () => {
    const { socket, listNewSyncs } = await startEngine();
    for (const message of buildMessages(5, 50))
      socket.deliverEvent(patchEvents.messageNew, buildPatch([message]));
    await advanceTime();
    expect(listNewSyncs()).toHaveLength(1);
  });

  test('follows a missed membership event', async () => {
    const { socket, listNewSyncs } = await startEngine();
    socket.deliverEvent(membershipChangedEvent, {
      membership: buildMembership({ membershipRev: 2 }),
      threadReads: [],
    });
    await advanceTime();
    expect(listNewSyncs()).toMatchObject([{ rooms: { [ROOM_ID]: { membershipRev: 0 } } }]);
  });

  test('runs on a timer without any event', async () => {
    const { listNewSyncs } = await startEngine();
    await advanceTime(PERIODIC_SYNC_INTERVAL_MS * 1.5);
    expect(listNewSyncs()).not.toEqual([]);
  });

  test('repeats while the server has more', async () => {
    const { socket, sync } = await startEngine();
    const roomIds = ['first', 'second'];
    const responses = roomIds.map((id) => ({
      ...buildResetResponse({ room: { id } }),
      roomIds,
      more: id === 'first',
    }));
    socket.stubEvent(syncEvent, () => responses.shift()!);
    await sync.syncRooms();
    expect(Object.keys(sync.store.getState().rooms)).toEqual(roomIds);
  });

  test('keeps the messages that arrived after the snapshot of its reset', async () => {
    const { socket, sync, getRoomState } = await startEngine();
    socket.stubEvent(syncEvent, () => {
      socket.deliverEvent(patchEvents.messageNew, buildPatch(buildMessages(4, 5)));
      return buildResetResponse({ messages: buildMessages(1, 4) });
    });
    await sync.syncRooms();
    expect(getRoomState().messages).toEqual(buildMessages(1, 5));
  });

  test('adopts the state of a server that was restored from a backup', async () => {
    const { socket, sync, getRoomState } = await startEngine();
    socket.stubEvent(syncEvent, () => buildResetResponse({ messages: [buildMessage(1)] }));
    await sync.syncRooms();
    expect(getRoomState()).toMatchObject({ rev: 1, messages: [{ seq: 1 }] });
  });
});

describe('a read marker', () => {
  test('clears the badge while offline', async () => {
    const { socket, sync, getRoomState } = await startEngine();
    socket.setReachable(false);
    sync.markTimelineRead({ roomId: ROOM_ID }, 3);
    expect(getRoomSummary(getRoomState()).unreadCount).toBe(0);
  });

  test('set offline is sent after a restart', async () => {
    const closedApp = await startEngine();
    closedApp.stopServices();
    closedApp.sync.markTimelineRead({ roomId: ROOM_ID }, 2);
    await closedApp.sync.saveCache();

    const { socket } = await startFakeChat({ deviceStorage: closedApp.deviceStorage });
    expect(socket.listEmittedPayloads(readRoomEvent)).toEqual([{ roomId: ROOM_ID, seq: 2 }]);
  });

  test('never moves back', async () => {
    const { socket, sync } = await startEngine();
    for (const seq of [3, 2]) {
      sync.markTimelineRead({ roomId: ROOM_ID }, seq);
      await advanceTime();
    }
    expect(socket.listEmittedPayloads(readRoomEvent)).toEqual([{ roomId: ROOM_ID, seq: 3 }]);
  });
});

describe('a busy room', () => {
  const patch = buildPatch(buildMessages(4, MAX_IDLE_ROOM_MESSAGE_COUNT + 1));

  test('is compacted in memory while it is not on screen', async () => {
    const { socket, getRoomState } = await startEngine();
    socket.deliverEvent(patchEvents.messageNew, patch);
    expect(getRoomState().messages).toEqual(patch.messages.slice(-50));
  });

  test('keeps its history while it is on screen', async () => {
    const { socket, sync, getRoomState } = await startEngine();
    sync.retainRoom(ROOM_ID);
    socket.deliverEvent(patchEvents.messageNew, patch);
    expect(getRoomState().messages).toHaveLength(MAX_IDLE_ROOM_MESSAGE_COUNT + 1);
  });
});
