import { and, eq, gt, sql } from 'drizzle-orm';
import { snakeCase } from 'es-toolkit';
import type { Message } from '@/contract/messages';
import type { RoomPatch } from '@/contract/sync';
import { definePerConnection, type Transaction } from '../../db/database';
import { messageColumns } from '../messages/messages.tables';
import { roomMemberColumns, roomMembers, type RoomRow, rooms } from './rooms.tables';

// Every send runs these statements, so they are prepared once per connection. `(select $1)` hides an array's
// length from the planner, which otherwise replans each execution and doubles its cost.

const LIST_MEMBER_IDS = {
  name: 'list_room_member_ids',
  text: `
    select room.id, (select string_agg(member_id::text, ',') from room_members where room_id = room.id and not has_left) as "memberIds"
    from unnest((select $1::uuid[])) as room(id)`,
};

const messageEntries = Object.entries(messageColumns);

const SAVE_ROOMS = {
  name: 'save_rooms',
  text: `
    with inserted as (
      insert into messages (${messageEntries.map(([key]) => snakeCase(key))})
      select * from json_to_recordset($1) as message(${messageEntries.map(([key, column]) => `"${key}" ${column.getSQLType()}`)})
    )
    update rooms
    set rev = room.rev, published_rev = room."publishedRev", last_seq = room."lastSeq", last_message_at = room."lastMessageAt"
    from json_to_recordset($2) as room(id uuid, rev bigint, "publishedRev" bigint, "lastSeq" bigint, "lastMessageAt" timestamptz)
    where rooms.id = room.id and rooms.id = any((select $3::uuid[])::uuid[])`,
};

const getLockQuery = definePerConnection((connection) =>
  connection
    .select()
    .from(rooms)
    .where(sql`${rooms.id} = any((select ${sql.placeholder('roomIds')}::uuid[])::uuid[])`)
    .orderBy(rooms.id)
    .for('no key update')
    .prepare('lock_rooms'),
);

const getChangedMembersQuery = definePerConnection((connection) =>
  connection
    .select(roomMemberColumns)
    .from(roomMembers)
    .where(
      and(eq(roomMembers.roomId, sql.placeholder('roomId')), gt(roomMembers.rev, sql.placeholder('rev'))),
    )
    .prepare('list_changed_room_members'),
);

/** Locks in id order, so that transactions over overlapping rooms cannot deadlock. */
export function lockRoomRows(tx: Transaction, roomIds: string[]): Promise<RoomRow[]> {
  return getLockQuery(tx.$client).execute({ roomIds });
}

/** Separate from the locking statement, whose snapshot predates the commit that it waited for. */
export async function getMemberIdsByRoomId(
  tx: Transaction,
  roomIds: string[],
): Promise<Map<string, string[]>> {
  const { rows } = await tx.$client.query<{ id: string; memberIds: string | null }>({
    ...LIST_MEMBER_IDS,
    values: [roomIds],
  });
  return new Map(rows.map(({ id, memberIds }) => [id, memberIds?.split(',') ?? []]));
}

/** The receipts that are committed but not yet broadcast. */
export async function readReceiptPatch(tx: Transaction, room: RoomRow): Promise<RoomPatch> {
  const members = await getChangedMembersQuery(tx.$client).execute({
    roomId: room.id,
    rev: room.publishedRev,
  });
  return {
    roomId: room.id,
    fromRev: room.publishedRev,
    toRev: room.rev,
    lastSeq: room.lastSeq,
    members,
    messages: [],
  };
}

/** Inserts `newMessages` and stores the counters of `rows` in the round trip of the next statement. */
export function saveRooms(tx: Transaction, rows: RoomRow[], newMessages: Message[]): void {
  if (rows.length === 0) return;
  const counters = rows.map(({ id, rev, publishedRev, lastSeq, lastMessageAt }) => ({
    id,
    rev,
    publishedRev,
    lastSeq,
    lastMessageAt,
  }));
  const values = [JSON.stringify(newMessages), JSON.stringify(counters), rows.map(({ id }) => id)];
  tx.pipelineStatement({ ...SAVE_ROOMS, values });
}
