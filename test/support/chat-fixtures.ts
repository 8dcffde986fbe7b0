import type { Message } from '@/contract/messages';
import type { Membership, Room } from '@/contract/rooms';
import type { RoomPatch, SyncResponse } from '@/contract/sync';

const CREATED_AT = '2027-03-08T00:00:00.000Z';

export const ROOM_ID = 'room';
export const MY_ID = 'alice';
export const PEER_ID = 'bob';

export function buildRoom(overrides: Partial<Room> = {}): Room {
  return {
    id: ROOM_ID,
    workspaceId: 'workspace',
    type: 'group',
    name: 'Launch',
    topic: null,
    isPublic: false,
    createdBy: MY_ID,
    managerId: MY_ID,
    archived: false,
    memberCount: 2,
    isLarge: false,
    createdAt: CREATED_AT,
    rev: 0,
    ...overrides,
  };
}

export function buildMembership(overrides: Partial<Membership> = {}): Membership {
  return {
    roomId: ROOM_ID,
    memberId: MY_ID,
    lastReadSeq: 0,
    joinedSeq: 0,
    notificationLevel: 'all',
    muted: false,
    isFavorite: false,
    unreadCount: 0,
    mentionCount: 0,
    countedSeq: 0,
    membershipRev: 0,
    ...overrides,
  };
}

/** A text message from the peer whose `rev` equals its `seq`. */
export function buildMessage(seq: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${seq}`,
    roomId: ROOM_ID,
    seq,
    rev: seq,
    clientId: `client-${seq}`,
    senderId: PEER_ID,
    senderLabel: null,
    parentId: null,
    kind: 'text',
    body: `Message ${seq}`,
    fileId: null,
    file: null,
    emoticonRef: null,
    systemEvent: null,
    alert: null,
    isForwarded: false,
    reactions: [],
    replyCount: 0,
    lastReply: null,
    pinnedAt: null,
    editedAt: null,
    deletedAt: null,
    createdAt: new Date(Date.parse(CREATED_AT) + seq * 1000).toISOString(),
    ...overrides,
  };
}

export function buildMessages(firstSeq: number, lastSeq: number, overrides: Partial<Message> = {}) {
  return Array.from({ length: lastSeq - firstSeq + 1 }, (_, index) =>
    buildMessage(firstSeq + index, overrides),
  );
}

/** The live patch that covers exactly the revisions of `messages`. */
export function buildPatch(messages: Message[]): RoomPatch {
  const revs = messages.map(({ rev }) => rev);
  return {
    roomId: messages[0]?.roomId ?? ROOM_ID,
    fromRev: Math.min(...revs) - 1,
    toRev: Math.max(0, ...revs),
    lastSeq: Math.max(0, ...messages.map(({ seq }) => seq)),
    members: [],
    messages,
  };
}

export type RoomFixture = {
  room?: Partial<Room>;
  membership?: Partial<Membership>;
  memberIds?: string[];
  messages?: Message[];
};

/** The response of a sync that resets each of `fixtures`. */
export function buildResetResponse(...fixtures: RoomFixture[]): SyncResponse {
  const response: SyncResponse = { roomIds: [], patches: [], memberships: [], threadReads: [], more: false };
  for (const { messages = [], memberIds = [MY_ID, PEER_ID], ...fixture } of fixtures) {
    const room = buildRoom(fixture.room);
    const roomId = room.id;
    response.roomIds.push(roomId);
    response.memberships.push(buildMembership({ roomId, ...fixture.membership }));
    response.patches.push({
      ...buildPatch(messages.map((message) => ({ ...message, roomId }))),
      roomId,
      room,
      fromRev: 0,
      members: memberIds.map((memberId) => ({ roomId, memberId, lastReadSeq: 0, hasLeft: false, rev: 0 })),
      reset: { hasOlder: (messages[0]?.seq ?? 1) > 1 },
    });
  }
  return response;
}
