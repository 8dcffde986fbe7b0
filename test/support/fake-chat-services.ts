import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, onTestFinished, vi } from 'vitest';
import { createMemberStorage } from '@/api/storage/member-storage';
import { createProcessLock } from '@/api/storage/process-lock';
import { syncEvent } from '@/contract/sync';
import { type ChatDependencies, createChatServices } from '@/services/chat/chat-services';
import { createFakeSocket } from '../fakes/fake-socket';
import { createMemoryDeviceStorage } from '../fakes/memory-device-storage';
import { buildResetResponse, MY_ID, type RoomFixture, ROOM_ID } from './chat-fixtures';

export type FakeChatOptions = Partial<Pick<ChatDependencies, 'uploader' | 'runExclusive'>> & {
  rooms?: RoomFixture[];
  isReachable?: boolean;
  deviceStorage?: ReturnType<typeof createMemoryDeviceStorage>;
};

export function setUpFakeTimers() {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());
}

/** Advances the fake timers and runs every promise continuation that is ready. */
export async function advanceTime(durationMs = 0) {
  await vi.advanceTimersByTimeAsync(durationMs);
}

/** The real services on a fake socket, whose `sync` resets unknown rooms and reports no other change. */
export async function startFakeChat({
  rooms = [{}],
  isReachable = true,
  deviceStorage = createMemoryDeviceStorage(),
  ...dependencies
}: FakeChatOptions = {}) {
  const socket = createFakeSocket();
  socket.stubEvent(syncEvent, ({ rooms: cursors }) => ({
    ...buildResetResponse(...rooms.filter(({ room }) => !cursors[room?.id ?? ROOM_ID])),
    roomIds: buildResetResponse(...rooms).roomIds,
  }));
  if (!isReachable) socket.setReachable(false);
  const callEndpoint = vi.fn();
  const services = createChatServices({
    memberId: MY_ID,
    socket,
    callEndpoint,
    storage: createMemberStorage(deviceStorage, 'https://madang.example', MY_ID),
    runExclusive: createProcessLock(),
    generateId: randomUUID,
    ...dependencies,
  });
  const stopServices = services.startServices();
  onTestFinished(stopServices);
  await advanceTime();
  const getRoomState = () => services.sync.store.getState().rooms[ROOM_ID]!;
  return { ...services, socket, callEndpoint, deviceStorage, getRoomState, stopServices };
}
