import { randomUUID } from 'node:crypto';
import { mapValues, pick } from 'es-toolkit';
import { expect, onTestFinished } from 'vitest';
import { sendRequest } from '@/api/http/send-request';
import { createSessionClient } from '@/api/session/session-client';
import { createProcessLock } from '@/api/storage/process-lock';
import { hasNewReplies } from '@/contract/unread';
import { type ChatServices, createChatServices } from '@/services/chat/chat-services';
import { createSocketIoClient } from '@/services/socket';
import {
  type CallEndpoint,
  findAnchorRange,
  getRoomSummary,
  getTimelineId,
  type TimelineRef,
} from '@/services/sync';
import { createMemoryDeviceStorage } from '../fakes/memory-device-storage';
import type { TestAccount } from './accounts';

export type ChatDevice = Awaited<ReturnType<typeof createChatDevice>>;

/** The app's real session, socket and chat services, not started. Reuse `deviceStorage` to restart the app. */
export async function createChatDevice(account: TestAccount, deviceStorage = createMemoryDeviceStorage()) {
  const serverUrl = account.server.url;
  const runExclusive = createProcessLock();
  const session = createSessionClient({
    usesCookie: false,
    defaultServerUrl: serverUrl,
    deviceStorage,
    credentialStorage: createMemoryDeviceStorage(),
    runExclusive,
  });
  await session.signIn(serverUrl, async () => account);
  const callEndpoint: CallEndpoint = (endpoint, ...[input]) =>
    session.runAuthorized((accessToken) => sendRequest({ serverUrl, accessToken }, endpoint, input));
  const services = createChatServices({
    memberId: account.id,
    socket: createSocketIoClient({ ...session, hasSessionEnded: () => !session.store.getState().member }),
    storage: session.store.getState().storage!,
    callEndpoint,
    runExclusive,
    generateId: randomUUID,
  });
  return { ...services, session, deviceStorage };
}

/** Starts a device, waits for its first sync, and stops it when the test ends. */
export async function startChatDevice(...args: Parameters<typeof createChatDevice>) {
  const device = await createChatDevice(...args);
  const stopServices = device.startServices();
  onTestFinished(stopServices);
  await expect.poll(() => device.sync.store.getState().status).toBe('synced');
  return { ...device, stopServices };
}

type SyncServices = Pick<ChatServices, 'sync' | 'history'>;

export function getRoomState({ sync }: SyncServices, roomId: string) {
  return sync.store.getState().rooms[roomId]!;
}

async function loadWholeTimeline(device: SyncServices, timeline: TimelineRef) {
  const getFromSeq = () =>
    findAnchorRange(getRoomState(device, timeline.roomId), getTimelineId(timeline.parentId))!.fromSeq;
  await device.history.loadWindow(timeline);
  while (getFromSeq() > 0) await device.history.loadPage(timeline, { before: getFromSeq() });
}

/** Loads only the ranges that the device lacks, so a wrong row in a loaded range stays wrong. */
export async function loadMissingHistory(device: SyncServices) {
  for (const roomId of Object.keys(device.sync.store.getState().rooms)) {
    await loadWholeTimeline(device, { roomId });
    for (const { id, lastReply } of getRoomState(device, roomId).messages) {
      if (lastReply) await loadWholeTimeline(device, { roomId, parentId: id });
    }
  }
}

/** Everything that a member can observe of their rooms on this device. */
export function getVisibleState({ sync }: SyncServices) {
  return mapValues(sync.store.getState().rooms, (state) => ({
    ...pick(state, ['room', 'members', 'messages', 'rev', 'lastSeq']),
    ...pick(state.membership, ['lastReadSeq', 'notificationLevel', 'isFavorite']),
    ...pick(getRoomSummary(state), ['unreadCount', 'mentionCount']),
    unreadThreadSeqs: state.messages
      .filter((parent) => hasNewReplies(parent, state.membership, state.readSeqs[parent.id]))
      .map(({ seq }) => seq),
  }));
}

/** The visible state of a newly installed device that has loaded all history. */
export async function fetchFreshState(account: TestAccount) {
  const device = await startChatDevice(account);
  await loadMissingHistory(device);
  device.stopServices();
  return getVisibleState(device);
}
