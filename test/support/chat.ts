import { randomUUID } from 'node:crypto';
import { type MessageDraft, messageEndpoints, readRoomEvent, sendMessageEvent } from '@/contract/messages';
import { presenceSnapshotEvent } from '@/contract/presence';
import { type RoomCreation, roomEndpoints } from '@/contract/rooms';
import { type RoomCursor, syncEvent, type SyncResponse } from '@/contract/sync';
import { addMember, createAdmin, type TestAccount } from './accounts';
import type { ServerAddress } from './server-environment';

export type ChatMember = Awaited<ReturnType<typeof connectChatMember>>;

/** An account with an open socket, and shorthands for the common chat calls. */
export async function connectChatMember(account: TestAccount) {
  const client = await account.connectSocket();
  return {
    ...account,
    ...client,

    async createRoom(
      type: RoomCreation['type'],
      others: { id: string }[],
      details: Partial<RoomCreation> = {},
    ) {
      const body = { type, memberIds: others.map(({ id }) => id), ...details };
      return (await account.callEndpoint(roomEndpoints.createRoom, { body })).room;
    },

    async sendMessage(roomId: string, body: string, fields: Partial<MessageDraft> = {}) {
      return (await client.emitEvent(sendMessageEvent, { roomId, clientId: randomUUID(), body, ...fields }))
        .message;
    },

    async listMessages(roomId: string, query = {}) {
      return (await account.callEndpoint(messageEndpoints.listMessages, { params: { id: roomId }, query }))
        .messages;
    },

    async editMessage(id: string, body: string) {
      return (await account.callEndpoint(messageEndpoints.editMessage, { params: { id }, body: { body } }))
        .message;
    },

    async deleteMessage(id: string) {
      return (await account.callEndpoint(messageEndpoints.deleteMessage, { params: { id } })).message;
    },

    removeRoomMember: (roomId: string, memberId: string) =>
      account.callEndpoint(roomEndpoints.removeRoomMember, { params: { id: roomId, memberId } }),

    /** A socket delivers in order, so after one round trip every earlier event has arrived. */
    waitForPendingEvents: () => client.emitEvent(presenceSnapshotEvent, { memberIds: [] }),

    readRoom: (roomId: string, seq: number) => client.emitEvent(readRoomEvent, { roomId, seq }),

    syncRooms: (rooms: Record<string, RoomCursor> = {}) => client.emitEvent(syncEvent, { rooms }),
  };
}

/** A new workspace in which Alice, its admin, created a group with Bob. Carol is not in the group. */
export async function createChatGroup(server: ServerAddress) {
  const admin = await createAdmin(server);
  const [alice, bob, carol] = await Promise.all([
    connectChatMember(admin),
    addMember(admin, 'Bob Tanaka').then(connectChatMember),
    addMember(admin, 'Carol Nguyen').then(connectChatMember),
  ]);
  const room = await alice.createRoom('group', [bob], { name: 'Launch' });
  return { alice, bob, carol, room };
}

/** The cursors of a device that has applied `response`. */
export function getCursors({ patches, memberships }: SyncResponse): Record<string, RoomCursor> {
  return Object.fromEntries(
    patches.map(({ roomId, lastSeq, toRev }) => {
      const membership = memberships.find((candidate) => candidate.roomId === roomId);
      return [roomId, { seq: lastSeq, rev: toRev, membershipRev: membership?.membershipRev }];
    }),
  );
}
