import { randomUUID } from 'node:crypto';
import type { Message } from '@/contract/messages';
import type { Room } from '@/contract/rooms';
import type { SyncResponse } from '@/contract/sync';
import { buildMembership, buildMessage, buildRoom } from '../../support/chat-fixtures';
import { createMember, WORKSPACE_ID } from '../support/fixtures';

const CREATED_AT = '2027-01-04T00:00:00.000Z';

export const ROOM_ID = randomUUID();
export const ALICE = createMember();
export const BOB = createMember({ id: randomUUID(), name: 'Bob Tanaka' });

const DIRECT_ROOM = buildRoom({
  id: ROOM_ID,
  workspaceId: WORKSPACE_ID,
  type: 'direct',
  name: null,
  createdBy: BOB.id,
  managerId: null,
  createdAt: CREATED_AT,
  rev: 1,
});

export function createMessage(seq: number, body: string, fields: Partial<Message> = {}): Message {
  const ids = { id: randomUUID(), clientId: randomUUID(), roomId: ROOM_ID, senderId: BOB.id };
  return buildMessage(seq, { ...ids, body, createdAt: CREATED_AT, ...fields });
}

/** Alice's first sync of one room, in which she and Bob have read all of `messages`. */
export function createSyncResponse(room: Partial<Room>, messages: Message[]): SyncResponse {
  const lastSeq = messages.length;
  const members = [ALICE, BOB].map(({ id }) => ({
    roomId: ROOM_ID,
    memberId: id,
    lastReadSeq: lastSeq,
    hasLeft: false,
    rev: 1,
  }));
  const membership = buildMembership({
    roomId: ROOM_ID,
    memberId: ALICE.id,
    lastReadSeq: lastSeq,
    countedSeq: lastSeq,
    membershipRev: 1,
  });
  const patch = {
    roomId: ROOM_ID,
    fromRev: 0,
    toRev: lastSeq,
    lastSeq,
    room: { ...DIRECT_ROOM, ...room },
    members,
    messages,
    reset: { hasOlder: false },
  };
  return { roomIds: [ROOM_ID], patches: [patch], memberships: [membership], threadReads: [], more: false };
}
