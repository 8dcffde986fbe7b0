import { delay } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';
import { ApiError } from '@/api/http/api-error';
import { createProcessLock } from '@/api/storage/process-lock';
import { type MessageDraft, sendMessageEvent } from '@/contract/messages';
import { patchEvents } from '@/contract/sync';
import type { AttachmentUploader } from '@/services/outbox';
import { createMemoryDeviceStorage } from '../../fakes/memory-device-storage';
import { buildMessage, buildMessages, buildPatch, MY_ID, ROOM_ID } from '../../support/chat-fixtures';
import {
  advanceTime,
  type FakeChatOptions,
  setUpFakeTimers,
  startFakeChat,
} from '../../support/fake-chat-services';

setUpFakeTimers();

const ALL_RETRIES_MS = 10_000;

async function startOutbox(options?: FakeChatOptions) {
  const chat = await startFakeChat(options);
  const storedBodies: string[] = [];
  const handleSend = vi.fn(async ({ clientId, body }: MessageDraft) => {
    const seq = storedBodies.push(body ?? '');
    return { message: buildMessage(seq, { clientId, body: body ?? '', senderId: MY_ID }) };
  });
  chat.socket.stubEvent(sendMessageEvent, handleSend);
  return {
    ...chat,
    handleSend,
    storedBodies,
    listEntries: () => chat.outbox.store.getState().entries,
    async enqueueBodies(...bodies: string[]) {
      await Promise.all(bodies.map((body) => chat.outbox.enqueueMessage({ roomId: ROOM_ID, body })));
      await advanceTime();
    },
  };
}

test('an acknowledged entry becomes a message without moving the cursor', async () => {
  const { enqueueBodies, listEntries, getRoomState } = await startOutbox();
  await enqueueBodies('hello');
  expect(listEntries()).toEqual([]);
  expect(getRoomState()).toMatchObject({ rev: 0, messages: [{ body: 'hello' }] });
});

test('time offline consumes no attempts', async () => {
  const { enqueueBodies, listEntries } = await startOutbox({ isReachable: false });
  await enqueueBodies('hello');
  await advanceTime(600_000);
  expect(listEntries()).toMatchObject([{ status: 'pending', attemptCount: 0 }]);
});

test('a disconnect during a send consumes no attempt', async () => {
  const { socket, handleSend, enqueueBodies, listEntries } = await startOutbox();
  handleSend.mockImplementationOnce(async () => {
    socket.setReachable(false);
    throw new ApiError('network_error');
  });
  await enqueueBodies('hello');
  expect(listEntries()).toMatchObject([{ status: 'pending', attemptCount: 0 }]);
});

test('after a restart and a failed first retry, entries stay pending and are then sent once, in order', async () => {
  const closedApp = await startOutbox({ isReachable: false });
  await closedApp.enqueueBodies('one', 'two', 'three');
  closedApp.stopServices();
  const app = await startOutbox({ isReachable: false, deviceStorage: closedApp.deviceStorage });
  app.handleSend.mockRejectedValueOnce(new ApiError('unavailable'));

  app.socket.setReachable(true);
  await advanceTime();
  expect(app.listEntries().map(({ status }) => status)).toEqual(['pending', 'pending', 'pending']);

  await advanceTime(ALL_RETRIES_MS);
  expect(app.storedBodies).toEqual(['one', 'two', 'three']);
});

test('the order survives the clock being set back', async () => {
  const { socket, enqueueBodies, storedBodies } = await startOutbox({ isReachable: false });
  await enqueueBodies('one');
  vi.setSystemTime(Date.now() - 60_000);
  await enqueueBodies('two');
  socket.setReachable(true);
  await advanceTime();
  expect(storedBodies).toEqual(['one', 'two']);
});

test('a refusal fails the entry at once with its reason', async () => {
  const { handleSend, enqueueBodies, listEntries } = await startOutbox();
  handleSend.mockRejectedValue(new ApiError('forbidden'));
  await enqueueBodies('hello');
  expect(listEntries()).toMatchObject([{ status: 'failed', attemptCount: 1, errorCode: 'forbidden' }]);
});

test('a room that waits for an acknowledgement does not block another room', async () => {
  const { outbox, handleSend, enqueueBodies, storedBodies } = await startOutbox();
  handleSend.mockReturnValueOnce(new Promise(() => {}));
  await enqueueBodies('slow');
  await outbox.enqueueMessage({ roomId: 'other-room', body: 'fast' });
  await advanceTime();
  expect(storedBodies).toEqual(['fast']);
});

test('two tabs that share storage send an entry once', async () => {
  const shared = {
    deviceStorage: createMemoryDeviceStorage(),
    runExclusive: createProcessLock(),
    isReachable: false,
  };
  const tabs = [await startOutbox(shared), await startOutbox(shared)];
  await tabs[0]!.enqueueBodies('one', 'two');

  tabs.forEach(({ socket }) => socket.setReachable(true));
  await advanceTime();

  expect(tabs.flatMap(({ storedBodies }) => storedBodies)).toEqual(['one', 'two']);
  expect(tabs.flatMap(({ listEntries }) => listEntries())).toEqual([]);
});

describe('after three failed attempts', () => {
  async function createFailedEntry() {
    const app = await startOutbox();
    app.handleSend.mockRejectedValue(new ApiError('timeout'));
    await app.enqueueBodies('hello');
    await advanceTime(ALL_RETRIES_MS);
    app.handleSend.mockReset();
    return { ...app, clientId: app.listEntries()[0]!.clientId };
  }

  test('the entry is failed', async () => {
    const { listEntries } = await createFailedEntry();
    expect(listEntries()).toMatchObject([{ status: 'failed', attemptCount: 3 }]);
  });

  test('a retry uses the same clientId', async () => {
    const { outbox, socket, clientId } = await createFailedEntry();
    await outbox.retryEntry(clientId);
    await advanceTime();
    expect(socket.listEmittedPayloads(sendMessageEvent).map((draft) => draft.clientId)).toEqual(
      Array(4).fill(clientId),
    );
  });

  test('later messages are sent', async () => {
    const { enqueueBodies, storedBodies } = await createFailedEntry();
    await enqueueBodies('later');
    expect(storedBodies).toEqual(['later']);
  });

  test('discarding removes the entry from storage', async () => {
    const { outbox, deviceStorage, clientId } = await createFailedEntry();
    await outbox.discardEntry(clientId);
    expect([...deviceStorage.items.keys()].join()).not.toContain(clientId);
  });

  test('the entry is dropped when its message is already stored', async () => {
    const { socket, outbox, listEntries, clientId } = await createFailedEntry();
    socket.deliverEvent(patchEvents.messageNew, buildPatch([buildMessage(1, { clientId })]));
    await outbox.flushEntries();
    expect(listEntries()).toEqual([]);
  });
});

describe('with storage full', () => {
  test('the cache is evicted to free space for an entry', async () => {
    const deviceStorage = createMemoryDeviceStorage(12_000);
    const { sync, socket, enqueueBodies } = await startOutbox({
      deviceStorage,
      rooms: [{ messages: buildMessages(1, 15) }],
    });
    await sync.saveCache();
    expect([...deviceStorage.items.keys()]).toEqual([expect.stringContaining('room:')]);

    socket.setReachable(false);
    await enqueueBodies('x'.repeat(10_000));
    expect([...deviceStorage.items.keys()]).toEqual([expect.stringContaining('outbox:')]);
  });

  test('enqueueing rejects if the entry still does not fit, so the composer keeps its text', async () => {
    const { enqueueBodies } = await startOutbox({ deviceStorage: createMemoryDeviceStorage(10) });
    await expect(enqueueBodies('hello')).rejects.toThrow('quota');
  });
});

describe('an attachment', () => {
  const attachment = { localKey: 'key', name: 'plan.pdf', mime: 'application/pdf', sizeBytes: 10 };

  async function startWithUploader() {
    const uploader = {
      uploadAttachment: vi.fn<AttachmentUploader['uploadAttachment']>(async () => 'file-id'),
      releaseAttachment: vi.fn(async () => {}),
    };
    const app = await startOutbox({ uploader });
    async function enqueueAttachment() {
      await app.outbox.enqueueMessage({ roomId: ROOM_ID, attachment });
      await advanceTime();
    }
    return { ...app, ...uploader, enqueueAttachment };
  }

  test('is uploaded once, although its send is retried', async () => {
    const { socket, handleSend, uploadAttachment, enqueueAttachment } = await startWithUploader();
    handleSend.mockRejectedValueOnce(new ApiError('unavailable'));
    await enqueueAttachment();
    await advanceTime(ALL_RETRIES_MS);
    expect(uploadAttachment).toHaveBeenCalledOnce();
    expect(socket.listEmittedPayloads(sendMessageEvent)).toMatchObject([
      { fileId: 'file-id' },
      { fileId: 'file-id' },
    ]);
  });

  test('does not delay later texts while it uploads', async () => {
    const { uploadAttachment, enqueueAttachment, enqueueBodies, storedBodies } = await startWithUploader();
    uploadAttachment.mockReturnValue(new Promise(() => {}));
    await enqueueAttachment();
    await enqueueBodies('one', 'two');
    expect(storedBodies).toEqual(['one', 'two']);
  });

  test('is sent after an earlier text whose send is retried', async () => {
    const { handleSend, enqueueAttachment, enqueueBodies, storedBodies } = await startWithUploader();
    handleSend.mockRejectedValueOnce(new ApiError('unavailable'));
    await enqueueBodies('The plan');
    await enqueueAttachment();
    await advanceTime(ALL_RETRIES_MS);
    expect(storedBodies).toEqual(['The plan', '']);
  });

  test('is sent before a later attachment that uploads faster', async () => {
    const { socket, uploadAttachment, enqueueAttachment } = await startWithUploader();
    uploadAttachment.mockImplementationOnce(() => delay(5000).then(() => 'large-file-id'));
    await enqueueAttachment();
    await enqueueAttachment();
    await advanceTime(5000);
    expect(socket.listEmittedPayloads(sendMessageEvent)).toMatchObject([
      { fileId: 'large-file-id' },
      { fileId: 'file-id' },
    ]);
  });

  test('is uploaded again after a disconnect during its upload', async () => {
    const { socket, uploadAttachment, enqueueAttachment } = await startWithUploader();
    uploadAttachment.mockImplementationOnce(async () => {
      socket.setReachable(false);
      throw new ApiError('network_error');
    });
    await enqueueAttachment();
    socket.setReachable(true);
    await advanceTime();
    expect(socket.listEmittedPayloads(sendMessageEvent)).toMatchObject([{ fileId: 'file-id' }]);
  });

  test('keeps its bytes until the message is acknowledged', async () => {
    const { handleSend, releaseAttachment, enqueueAttachment } = await startWithUploader();
    handleSend.mockRejectedValueOnce(new ApiError('unavailable'));
    await enqueueAttachment();
    expect(releaseAttachment).not.toHaveBeenCalled();
    await advanceTime(ALL_RETRIES_MS);
    expect(releaseAttachment).toHaveBeenCalledWith(attachment);
  });

  test('that the server refuses fails its entry with the reason', async () => {
    const { uploadAttachment, enqueueAttachment, listEntries } = await startWithUploader();
    uploadAttachment.mockRejectedValue(new ApiError('storage_limit_reached'));
    await enqueueAttachment();
    expect(listEntries()).toMatchObject([{ status: 'failed', errorCode: 'storage_limit_reached' }]);
  });

  test('is not sent when it is discarded during its upload', async () => {
    const { outbox, handleSend, uploadAttachment, enqueueAttachment, listEntries } =
      await startWithUploader();
    uploadAttachment.mockImplementation(
      (_attachment, { signal }) =>
        new Promise((_resolve, reject) =>
          signal.addEventListener('abort', () => reject(new ApiError('cancelled'))),
        ),
    );
    await enqueueAttachment();
    await outbox.discardEntry(listEntries()[0]!.clientId);
    await outbox.flushEntries();
    expect(listEntries()).toEqual([]);
    expect(handleSend).not.toHaveBeenCalled();
  });
});
