import { and, eq, gt, lt, ne, not, notExists, type SQL } from 'drizzle-orm';
import { chunk, uniq } from 'es-toolkit';
import { MAX_SYNCED_MEMBER_COUNT, type Room, ROOM_LIST_PAGE_SIZE, type RoomMember } from '@/contract/rooms';
import { MAX_LISTED_MEMBER_COUNT } from '@/contract/system-events';
import type { Actor, ServerContext } from '../../context';
import { matchIds } from '../../db/arrays';
import type { Database } from '../../db/database';
import { splitPage } from '../../db/pages';
import { createFieldError, createNotFoundError } from '../../errors/api-error';
import { members } from '../members/members.tables';
import { messages } from '../messages/messages.tables';
import { getJoinedRoom, matchMembership, serializeRoom } from './room-access';
import { assertManager, assertNotDirect, ensureActiveManager } from './room-manager';
import { changeRoom } from './room-transaction';
import type { RoomWriter } from './room-writer';
import { NEXT_MEMBERSHIP_REV, roomMemberColumns, roomMembers } from './rooms.tables';

/** Keeps one statement below PostgreSQL's limit of 65,535 parameters. */
const INSERT_CHUNK_SIZE = 2000;

/** Invited members may be put in a room before their first sign-in. */
export async function assertMembersAddable({ tx, room }: RoomWriter, memberIds: string[]): Promise<void> {
  const addableCount = await tx.$count(
    members,
    and(
      matchIds(members.id, memberIds),
      eq(members.workspaceId, room.workspaceId),
      ne(members.status, 'deactivated'),
    ),
  );
  if (addableCount !== memberIds.length) throw createFieldError({ memberIds: 'invalid' });
}

/** `memberIds` must be distinct and not in the room. They see the history and start with nothing unread. */
export async function insertRoomMembers(writer: RoomWriter, memberIds: string[]): Promise<void> {
  const { id: roomId, lastSeq, isLarge } = writer.room;
  const values = { hasLeft: false, joinedSeq: lastSeq, lastReadSeq: lastSeq, rev: writer.allocateRev() };
  for (const idChunk of chunk(memberIds, INSERT_CHUNK_SIZE)) {
    const rows = await writer.tx
      .insert(roomMembers)
      .values(idChunk.map((memberId) => ({ roomId, memberId, ...values })))
      .onConflictDoUpdate({
        target: [roomMembers.roomId, roomMembers.memberId],
        set: { ...values, membershipRev: NEXT_MEMBERSHIP_REV },
      })
      .returning(roomMemberColumns);
    writer.recordMembers(rows);
  }
  const memberCount = writer.memberIds.size;
  await writer.updateRoom({ memberCount, isLarge: isLarge || memberCount > MAX_SYNCED_MEMBER_COUNT });
}

/** Any member of a group or channel may add others. Those already in it are skipped. */
export function addRoomMembers(
  context: ServerContext,
  actor: Actor,
  roomId: string,
  memberIds: string[],
): Promise<Room> {
  return changeRoom(context, roomId, async (writer) => {
    writer.assertMember(actor.memberId);
    assertNotDirect(writer);
    writer.assertNotArchived();
    const addedIds = uniq(memberIds).filter((memberId) => !writer.memberIds.has(memberId));
    if (addedIds.length === 0) return serializeRoom(writer.room);

    await assertMembersAddable(writer, addedIds);
    writer.addSystemMessage(actor.memberId, {
      type: 'members_added',
      memberIds: addedIds.slice(0, MAX_LISTED_MEMBER_COUNT),
      memberCount: addedIds.length,
    });
    await insertRoomMembers(writer, addedIds);
    return serializeRoom(writer.room);
  });
}

export function joinChannel(context: ServerContext, actor: Actor, roomId: string): Promise<Room> {
  return changeRoom(context, roomId, async (writer) => {
    const { room } = writer;
    if (writer.memberIds.has(actor.memberId)) return serializeRoom(room);
    if (!room.isPublic || room.workspaceId !== actor.workspaceId) throw createNotFoundError('Room');
    writer.assertNotArchived();

    writer.addSystemMessage(actor.memberId, { type: 'member_joined' });
    await insertRoomMembers(writer, [actor.memberId]);
    if (room.managerId === null) await ensureActiveManager(writer);
    return serializeRoom(room);
  });
}

export function removeRoomMember(
  context: ServerContext,
  actor: Actor,
  roomId: string,
  memberId: string,
): Promise<void> {
  return changeRoom(context, roomId, async (writer) => {
    const isLeaving = memberId === actor.memberId;
    writer.assertMember(actor.memberId);
    assertNotDirect(writer);
    if (!isLeaving) assertManager(writer, actor.memberId);
    if (!writer.memberIds.has(memberId)) return;

    const rows = await writer.tx
      .update(roomMembers)
      .set({ hasLeft: true, rev: writer.allocateRev() })
      .where(matchMembership(memberId, roomId))
      .returning(roomMemberColumns);
    writer.recordMembers(rows);
    await writer.updateRoom({ memberCount: writer.memberIds.size });
    writer.addSystemMessage(
      actor.memberId,
      isLeaving ? { type: 'member_left' } : { type: 'member_removed', memberId },
    );
    if (writer.room.managerId === memberId) await ensureActiveManager(writer);
  });
}

/** `listUnreadMemberIds` of the contract, as a condition on `room_members` joined with `members`. */
function matchUnreadMembers(db: Database, roomId: string, seq: number): SQL | undefined {
  const ownMessage = db
    .select({ id: messages.id })
    .from(messages)
    .where(and(eq(messages.roomId, roomId), eq(messages.seq, seq), eq(messages.senderId, members.id)));
  return and(eq(members.status, 'active'), lt(roomMembers.lastReadSeq, seq), notExists(ownMessage));
}

export async function listRoomMembers(
  { db }: ServerContext,
  actor: Actor,
  roomId: string,
  { after, unreadSeq }: { after?: string; unreadSeq?: number },
): Promise<{ members: RoomMember[]; nextCursor: string | null }> {
  await getJoinedRoom(db, actor.memberId, roomId);
  const rows = await db
    .select(roomMemberColumns)
    .from(roomMembers)
    .innerJoin(members, eq(members.id, roomMembers.memberId))
    .where(
      and(
        eq(roomMembers.roomId, roomId),
        not(roomMembers.hasLeft),
        after === undefined ? undefined : gt(roomMembers.memberId, after),
        unreadSeq === undefined ? undefined : matchUnreadMembers(db, roomId, unreadSeq),
      ),
    )
    .orderBy(roomMembers.memberId)
    .limit(ROOM_LIST_PAGE_SIZE + 1);
  const { page, nextCursor } = splitPage(rows, ROOM_LIST_PAGE_SIZE, ({ memberId }) => memberId);
  return { members: page, nextCursor };
}
