import { and, desc, eq, gt, isNull, not, type SQL, sql } from 'drizzle-orm';
import type { Message, ThreadRead } from '@/contract/messages';
import type { RoomMember } from '@/contract/rooms';
import { bindCounters, bindIds, matchIds } from '../../db/arrays';
import { definePerConnection, type Transaction } from '../../db/database';
import { messageColumns, messages, threadReadColumns, threadReads } from '../messages/messages.tables';
import { roomMemberColumns, roomMembers } from '../rooms/rooms.tables';

// Each function reads for many rooms in one statement. The statements are prepared, because building one costs
// the server more than running it, and a mass reconnect runs each for every device.

/** The rows of `roomId` with a revision above `rev`. */
export type RevisionRange = { roomId: string; rev: number };

type MessageQuery = (tx: Transaction, ranges: RevisionRange[], limit: number) => Promise<Message[]>;

const RANGE_TABLE = sql`unnest(${bindIds(sql.placeholder('roomIds'))}, ${bindCounters(sql.placeholder('revs'))}) as revision_range(room_id, rev)`;
const RANGE_ROOM_ID = sql`revision_range.room_id`;
const RANGE_REV = sql`revision_range.rev`;

function getRangeValues(ranges: RevisionRange[]): { roomIds: string[]; revs: number[] } {
  return { roomIds: ranges.map(({ roomId }) => roomId), revs: ranges.map(({ rev }) => rev) };
}

function defineMessageQuery(name: string, condition: SQL, order: SQL): MessageQuery {
  const getQuery = definePerConnection((connection) => {
    const message = connection
      .select(messageColumns)
      .from(messages)
      .where(and(eq(messages.roomId, RANGE_ROOM_ID), condition))
      .orderBy(order)
      .limit(sql.placeholder('limit'))
      .as('message');
    return connection.select().from(RANGE_TABLE).crossJoinLateral(message).orderBy(message.seq).prepare(name);
  });
  return async (tx, ranges, limit) => {
    if (ranges.length === 0) return [];
    const rows = await getQuery(tx.$client).execute({ ...getRangeValues(ranges), limit });
    return rows.map((row) => row.message);
  };
}

/** Up to `limit` changed messages per room, in `seq` order. */
export const listChangedMessages = defineMessageQuery(
  'list_changed_messages',
  gt(messages.rev, RANGE_REV),
  desc(messages.rev),
);

const listTopLevelMessages = defineMessageQuery(
  'list_top_level_messages',
  isNull(messages.parentId),
  desc(messages.seq),
);

/** The newest `limit` top-level messages per room, in `seq` order. */
export function listNewestMessages(tx: Transaction, roomIds: string[], limit: number): Promise<Message[]> {
  const ranges = roomIds.map((roomId) => ({ roomId, rev: 0 }));
  return listTopLevelMessages(tx, ranges, limit);
}

const getChangedMembersQuery = definePerConnection((connection) =>
  connection
    .select(roomMemberColumns)
    .from(roomMembers)
    .innerJoin(RANGE_TABLE, eq(roomMembers.roomId, RANGE_ROOM_ID))
    .where(gt(roomMembers.rev, RANGE_REV))
    .prepare('list_changed_members'),
);

export async function listChangedMembers(tx: Transaction, ranges: RevisionRange[]): Promise<RoomMember[]> {
  if (ranges.length === 0) return [];
  return getChangedMembersQuery(tx.$client).execute(getRangeValues(ranges));
}

const getCurrentMembersQuery = definePerConnection((connection) =>
  connection
    .select(roomMemberColumns)
    .from(roomMembers)
    .where(and(matchIds(roomMembers.roomId, sql.placeholder('roomIds')), not(roomMembers.hasLeft)))
    .prepare('list_current_members'),
);

export async function listCurrentMembers(tx: Transaction, roomIds: string[]): Promise<RoomMember[]> {
  if (roomIds.length === 0) return [];
  return getCurrentMembersQuery(tx.$client).execute({ roomIds });
}

const getChangedThreadReadsQuery = definePerConnection((connection) =>
  connection
    .select(threadReadColumns)
    .from(threadReads)
    .innerJoin(RANGE_TABLE, eq(threadReads.roomId, RANGE_ROOM_ID))
    .where(
      and(eq(threadReads.memberId, sql.placeholder('memberId')), gt(threadReads.membershipRev, RANGE_REV)),
    )
    .prepare('list_changed_thread_reads'),
);

/** Here each range's `rev` is a `membershipRev`. */
export async function listChangedThreadReads(
  tx: Transaction,
  memberId: string,
  ranges: RevisionRange[],
): Promise<ThreadRead[]> {
  if (ranges.length === 0) return [];
  return getChangedThreadReadsQuery(tx.$client).execute({ ...getRangeValues(ranges), memberId });
}
