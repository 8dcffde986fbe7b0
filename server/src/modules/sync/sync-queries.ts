import { and, desc, eq, gt, isNull, not, type SQL, sql } from 'drizzle-orm';
import type { Message, ThreadRead } from '@/contract/messages';
import type { RoomMember } from '@/contract/rooms';
import { bindCounters, bindIds, matchIds } from '../../db/arrays';
import type { Transaction } from '../../db/database';
import { messageColumns, messages, threadReadColumns, threadReads } from '../messages/messages.tables';
import { roomMemberColumns, roomMembers } from '../rooms/rooms.tables';

// Each function reads for many rooms in one statement.

/** The rows of `roomId` with a revision above `rev`. */
export type RevisionRange = { roomId: string; rev: number };

const RANGE_ROOM_ID = sql`revision_range.room_id`;
const RANGE_REV = sql`revision_range.rev`;

function buildRangeTable(ranges: RevisionRange[]): SQL {
  const roomIds = bindIds(ranges.map(({ roomId }) => roomId));
  const revs = bindCounters(ranges.map(({ rev }) => rev));
  return sql`unnest(${roomIds}, ${revs}) as revision_range(room_id, rev)`;
}

async function listMessagesPerRoom(
  tx: Transaction,
  ranges: RevisionRange[],
  { condition, order, limit }: { condition: SQL; order: SQL; limit: number },
): Promise<Message[]> {
  if (ranges.length === 0) return [];
  const message = tx
    .select(messageColumns)
    .from(messages)
    .where(and(eq(messages.roomId, RANGE_ROOM_ID), condition))
    .orderBy(order)
    .limit(limit)
    .as('message');
  const rows = await tx.select().from(buildRangeTable(ranges)).crossJoinLateral(message).orderBy(message.seq);
  return rows.map((row) => row.message);
}

/** Up to `limit` changed messages per room, in `seq` order. */
export function listChangedMessages(
  tx: Transaction,
  ranges: RevisionRange[],
  limit: number,
): Promise<Message[]> {
  return listMessagesPerRoom(tx, ranges, {
    condition: gt(messages.rev, RANGE_REV),
    order: desc(messages.rev),
    limit,
  });
}

/** The newest `limit` top-level messages per room, in `seq` order. */
export function listNewestMessages(tx: Transaction, roomIds: string[], limit: number): Promise<Message[]> {
  const ranges = roomIds.map((roomId) => ({ roomId, rev: 0 }));
  return listMessagesPerRoom(tx, ranges, {
    condition: isNull(messages.parentId),
    order: desc(messages.seq),
    limit,
  });
}

export async function listChangedMembers(tx: Transaction, ranges: RevisionRange[]): Promise<RoomMember[]> {
  if (ranges.length === 0) return [];
  return tx
    .select(roomMemberColumns)
    .from(roomMembers)
    .innerJoin(buildRangeTable(ranges), eq(roomMembers.roomId, RANGE_ROOM_ID))
    .where(gt(roomMembers.rev, RANGE_REV));
}

export async function listCurrentMembers(tx: Transaction, roomIds: string[]): Promise<RoomMember[]> {
  if (roomIds.length === 0) return [];
  return tx
    .select(roomMemberColumns)
    .from(roomMembers)
    .where(and(matchIds(roomMembers.roomId, roomIds), not(roomMembers.hasLeft)));
}

/** Here each range's `rev` is a `membershipRev`. */
export async function listChangedThreadReads(
  tx: Transaction,
  memberId: string,
  ranges: RevisionRange[],
): Promise<ThreadRead[]> {
  if (ranges.length === 0) return [];
  return tx
    .select(threadReadColumns)
    .from(threadReads)
    .innerJoin(buildRangeTable(ranges), eq(threadReads.roomId, RANGE_ROOM_ID))
    .where(and(eq(threadReads.memberId, memberId), gt(threadReads.membershipRev, RANGE_REV)));
}
