import { and, count, eq, gt, inArray, not, notInArray, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { MEMBER_STATUSES } from '@/contract/members';
import { bindCounters } from '../../db/arrays';
import { type Database, readSnapshot, type Transaction } from '../../db/database';
import { members } from '../members/members.tables';
import { messages } from '../messages/messages.tables';
import { getJoinedRoom } from '../rooms/room-access';
import { roomMembers, type RoomRow } from '../rooms/rooms.tables';

const INACTIVE_STATUSES = MEMBER_STATUSES.filter((status) => status !== 'active');

type UnreadCount = { seq: number; unreadCount: number };

async function countUnreadMembers(tx: Transaction, room: RoomRow, seqs: number[]): Promise<UnreadCount[]> {
  const sortedSeqs = seqs.toSorted((left, right) => left - right);
  // These are few, so excluding them costs far less than a join to the active ones.
  const inactiveIds = tx
    .select({ id: members.id })
    .from(members)
    .where(and(eq(members.workspaceId, room.workspaceId), inArray(members.status, INACTIVE_STATUSES)));
  const isActiveMember = and(
    eq(roomMembers.roomId, room.id),
    not(roomMembers.hasLeft),
    notInArray(roomMembers.memberId, inactiveIds),
  );
  const senderMarker = tx
    .select({ lastReadSeq: roomMembers.lastReadSeq })
    .from(roomMembers)
    .where(and(isActiveMember, eq(roomMembers.memberId, messages.senderId)));
  const readCount = sql<number>`width_bucket(${roomMembers.lastReadSeq}, ${bindCounters(sortedSeqs)})`.as(
    'read_count',
  );
  const [buckets, unreadBySender] = await Promise.all([
    // Members, grouped by how many of `sortedSeqs` they have read.
    tx
      .select({ readCount, memberCount: count() })
      .from(roomMembers)
      .where(isActiveMember)
      .groupBy(({ readCount: column }) => column),
    tx
      .select({ seq: messages.seq })
      .from(messages)
      .where(and(eq(messages.roomId, room.id), inArray(messages.seq, seqs), gt(messages.seq, senderMarker))),
  ]);
  return sortedSeqs.map((seq, index) => {
    const memberCount = sumBy(buckets, (bucket) => (bucket.readCount <= index ? bucket.memberCount : 0));
    const senderCount = unreadBySender.filter((message) => message.seq === seq).length;
    return { seq, unreadCount: Math.max(memberCount - senderCount, 0) };
  });
}

/** The length of the contract's `listUnreadMemberIds` for each of `seqs`, without reading out the member rows. */
export async function listUnreadCounts(
  db: Database,
  memberId: string,
  roomId: string,
  seqs: number[],
): Promise<UnreadCount[]> {
  const room = await getJoinedRoom(db, memberId, roomId);
  // One snapshot, or a sender whose marker moves between the two queries would be counted.
  return readSnapshot(db, (tx) => countUnreadMembers(tx, room, seqs));
}
