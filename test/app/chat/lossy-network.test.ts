import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMemberStorage } from '@/api/storage/member-storage';
import { createMentionToken, EVERYONE } from '@/contract/mentions';
import { type Message, readThreadEvent, toggleReactionEvent } from '@/contract/messages';
import { roomEndpoints } from '@/contract/rooms';
import { RESET_MESSAGE_COUNT, syncEvent } from '@/contract/sync';
import { type CallEndpoint, createHistory, createRoomCache, createSyncEngine } from '@/services/sync';
import { createFakeSocket } from '../../fakes/fake-socket';
import { createMemoryDeviceStorage } from '../../fakes/memory-device-storage';
import { type ChatMember, createChatGroup } from '../../support/chat';
import { fetchFreshState, getVisibleState, loadMissingHistory } from '../../support/chat-device';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer({ RATE_LIMIT_SCALE: '100' });

const PAGE_SIZE = 5;

/** The real engine and history on the real server, behind a network whose every delivery the test decides. */
async function createLossyDevice(member: ChatMember) {
  const socket = createFakeSocket();
  const cacheStorage = createMemberStorage(createMemoryDeviceStorage(), server.url, member.id).cache;
  const network = { isCursorOmitted: false, onResponse: async () => {} };
  socket.stubEvent(syncEvent, async ({ rooms }) => member.syncRooms(network.isCursorOmitted ? {} : rooms));
  socket.openConnection();
  const callEndpoint = (async (endpoint, input: any) => {
    const { onResponse } = network;
    const response = await member.callEndpoint(endpoint, {
      ...input,
      query: { ...input.query, limit: PAGE_SIZE },
    });
    await onResponse();
    return response;
  }) as CallEndpoint;

  async function launchApp() {
    const sync = createSyncEngine(socket, createRoomCache(cacheStorage));
    const stopEngine = sync.startEngine();
    await sync.syncRooms();
    return { sync, history: createHistory(sync.store, callEndpoint), stopEngine };
  }

  let app = await launchApp();
  const delayedDeliveries: (() => Promise<void>)[] = [];
  return {
    getApp: () => app,
    /** Events that are never picked are lost, and those picked twice or late are duplicated or reordered. */
    deliverEvent(indexFromEnd: number) {
      const event = member.receivedEvents.at(-1 - indexFromEnd);
      if (event) socket.deliverEvent(event as never, event.payload as never);
    },
    /** Returns once the server has read the page. The device receives it in `deliverPages`. */
    async requestPage({ roomId, seq }: Message) {
      await new Promise<void>((onServerRead) => {
        network.onResponse = () =>
          new Promise((deliverResponse) => {
            delayedDeliveries.push(async () => {
              deliverResponse();
              await pageLoad;
            });
            onServerRead();
          });
        const pageLoad = app.history.loadPage({ roomId }, { around: seq });
      });
      network.onResponse = async () => {};
    },
    async deliverPages() {
      for (const deliverPage of delayedDeliveries.splice(0).reverse()) await deliverPage();
    },
    async resetRooms() {
      network.isCursorOmitted = true;
      await app.sync.syncRooms();
      network.isCursorOmitted = false;
    },
    async restartApp() {
      await app.sync.saveCache();
      app.stopEngine();
      app = await launchApp();
    },
  };
}

type Step = {
  alice: ChatMember;
  bob: ChatMember;
  device: Awaited<ReturnType<typeof createLossyDevice>>;
  /** One of Alice's top-level messages. */
  message: Message;
  flag: boolean;
};

const getBody = (hasMention: boolean) => (hasMention ? createMentionToken(EVERYONE) : 'text');

const SERVER_ACTIONS: Record<string, (step: Step) => Promise<unknown>> = {
  send: ({ alice, message, flag }) => alice.sendMessage(message.roomId, getBody(flag)),
  reply: ({ alice, bob, message, flag }) =>
    (flag ? alice : bob).sendMessage(message.roomId, 'reply', { parentId: message.id }),
  edit: ({ alice, message, flag }) => alice.editMessage(message.id, getBody(flag)),
  delete: ({ alice, message }) => alice.deleteMessage(message.id),
  react: ({ bob, message, flag }) =>
    bob.emitEvent(toggleReactionEvent, { messageId: message.id, emoji: '👍', on: flag }),
  read: ({ bob, message }) => bob.readRoom(message.roomId, message.seq),
  readThread: async ({ alice, bob, message }) => {
    const { seq } = await alice.sendMessage(message.roomId, 'reply', { parentId: message.id });
    await bob.emitEvent(readThreadEvent, { parentId: message.id, seq });
  },
  mute: ({ bob, message, flag }) =>
    bob.callEndpoint(roomEndpoints.updateMembership, {
      params: { id: message.roomId },
      body: { muted: flag },
    }),
};

const DEVICE_ACTIONS: Record<string, (step: Step) => Promise<unknown>> = {
  requestPage: ({ device, message }) => device.requestPage(message),
  deliverPages: ({ device }) => device.deliverPages(),
  reset: ({ device }) => device.resetRooms(),
  restart: ({ device }) => device.restartApp(),
};

const INITIAL_MESSAGE_COUNT = RESET_MESSAGE_COUNT + 4;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  deviceAction: fc.option(fc.constantFrom(...Object.keys(DEVICE_ACTIONS))),
  serverAction: fc.constantFrom(...Object.keys(SERVER_ACTIONS)),
  // The first four messages are older than a reset, and the others are in it.
  messageIndex: fc.nat(7),
  flag: fc.boolean(),
  eventIndexes: fc.array(fc.nat(3), { maxLength: 3 }),
});

function ignoreDeletedMessageError(error: { code: string }) {
  if (error.code !== 'message_deleted') throw error;
}

test('devices converge under loss, duplication, reordering, late pages, resets and restarts', async () => {
  const { alice, bob, room: unusedRoom } = await createChatGroup(server);
  await alice.removeRoomMember(unusedRoom.id, bob.id);

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 15, maxLength: 25 }),
    async (steps) => {
      const room = await alice.createRoom('group', [bob]);
      const messages = await Promise.all(
        range(INITIAL_MESSAGE_COUNT).map(() => alice.sendMessage(room.id, 'initial')),
      );
      const devices = [await createLossyDevice(bob), await createLossyDevice(bob)];

      for (const { deviceIndex, deviceAction, serverAction, messageIndex, flag, eventIndexes } of steps) {
        const step = { alice, bob, device: devices[deviceIndex]!, message: messages[messageIndex]!, flag };
        if (deviceAction) await DEVICE_ACTIONS[deviceAction]!(step);
        await SERVER_ACTIONS[serverAction]!(step).catch(ignoreDeletedMessageError);
        eventIndexes.forEach(step.device.deliverEvent);
      }

      const expected = await fetchFreshState(bob);
      for (const device of devices) {
        await device.getApp().sync.syncRooms();
        await device.deliverPages();
        await loadMissingHistory(device.getApp());
        device.getApp().stopEngine();
        expect(getVisibleState(device.getApp())).toEqual(expected);
      }
      await alice.removeRoomMember(room.id, bob.id);
    },
  );
  await fc.assert(property, { seed: 20270308, numRuns: 15, endOnFailure: true });
}, 180_000);
