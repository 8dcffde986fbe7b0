import { and, count, eq, inArray, lt, not, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { bindCounters } from '../../db/arrays';
import { type Database, readSnapshot, type Transaction } from '../../db/database';
import { members } from '../members/members.tables';
import { messages } from '../messages/messages.tables';
import { getJoinedRoom } from '../rooms/room-access';
import { roomMembers } from '../rooms/rooms.tables';

type UnreadCount = { seq: number; unreadCount: number };

async function countUnreadMembers(tx: Transaction, roomId: string, seqs: number[]): Promise<UnreadCount[]> {
  const sortedSeqs = seqs.toSorted((left, right) => left - right);
  const isActiveMember = and(
    eq(roomMembers.roomId, roomId),
    not(roomMembers.hasLeft),
    eq(members.status, 'active'),
  );
  const readCount = sql<number>`width_bucket(${roomMembers.lastReadSeq}, ${bindCounters(sortedSeqs)})`.as(
    'read_count',
  );
  const [buckets, unreadBySender] = await Promise.all([
    // Members, grouped by how many of `sortedSeqs` they have read.
    tx
      .select({ readCount, memberCount: count() })
      .from(roomMembers)
      .innerJoin(members, eq(members.id, roomMembers.memberId))
      .where(isActiveMember)
      .groupBy(({ readCount: column }) => column),
    tx
      .select({ seq: messages.seq })
      .from(messages)
      .innerJoin(roomMembers, eq(roomMembers.memberId, messages.senderId))
      .innerJoin(members, eq(members.id, roomMembers.memberId))
      .where(
        and(
          isActiveMember,
          eq(messages.roomId, roomId),
          inArray(messages.seq, seqs),
          lt(roomMembers.lastReadSeq, messages.seq),
        ),
      ),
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
  await getJoinedRoom(db, memberId, roomId);
  // One snapshot, or a sender whose marker moves between the two queries would be counted.
  return readSnapshot(db, (tx) => countUnreadMembers(tx, roomId, seqs));
}
