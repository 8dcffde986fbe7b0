import { eq } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { WithClientId } from '@/contract/fields';
import type { Room, RoomCreation, RoomUpdate } from '@/contract/rooms';
import type { Actor, ServerContext } from '../../context';
import { getFirstRow, runTransaction, type Transaction } from '../../db/database';
import { createRowId } from '../../db/row-id';
import { createFieldError } from '../../errors/api-error';
import { assertChannelNameFree } from './channel-names';
import { getJoinedRoom, serializeRoom } from './room-access';
import { assertManager, assertNotDirect, transferManager } from './room-manager';
import { assertMembersAddable, insertRoomMembers } from './room-members.service';
import { changeRoom, changeRooms, getWriter } from './room-transaction';
import type { RoomWriter } from './room-writer';
import { rooms } from './rooms.tables';

function getDirectKey(memberIds: string[]): string {
  if (memberIds.length > 2) throw createFieldError({ memberIds: 'too_many' });
  return memberIds.toSorted().join(':');
}

async function getDirectRoom(tx: Transaction, memberIds: string[]): Promise<Room> {
  const rows = await tx
    .select()
    .from(rooms)
    .where(eq(rooms.directKey, getDirectKey(memberIds)));
  return serializeRoom(getFirstRow(rows));
}

export function createRoom(
  context: ServerContext,
  { memberId, workspaceId }: Pick<Actor, 'memberId' | 'workspaceId'>,
  { type, name, topic, isPublic, memberIds: otherMemberIds, clientId }: WithClientId<RoomCreation>,
): Promise<Room> {
  const id = createRowId(memberId, clientId);
  const memberIds = uniq([memberId, ...otherMemberIds]);
  return runTransaction(context.db, async (tx) => {
    const details =
      type === 'direct'
        ? { directKey: getDirectKey(memberIds) }
        : { id, name: name || null, topic: topic || null, isPublic, managerId: memberId };
    // When both members start a direct chat at once, the second insert waits for the first to commit.
    const [created] = await tx
      .insert(rooms)
      .values({
        ...details,
        type,
        workspaceId,
        createdBy: memberId,
        createdAt: context.clock.now().toISOString(),
      })
      .onConflictDoNothing()
      .returning({ id: rooms.id });
    if (!created)
      return type === 'direct'
        ? getDirectRoom(tx, memberIds)
        : serializeRoom(await getJoinedRoom(tx, memberId, id));

    return changeRooms(context, tx, [created.id], async (writers) => {
      const writer = getWriter(writers, created.id);
      await assertChannelNameFree(tx, writer.room);
      await assertMembersAddable(writer, memberIds);
      await insertRoomMembers(writer, memberIds);
      return serializeRoom(writer.room);
    });
  });
}

async function setName(writer: RoomWriter, actorId: string, name: string): Promise<void> {
  if (name === writer.room.name) return;
  assertManager(writer, actorId);
  writer.assertNotArchived();
  await assertChannelNameFree(writer.tx, { ...writer.room, name });
  await writer.updateRoom({ name });
  writer.addSystemMessage(actorId, { type: 'room_renamed', name });
}

async function setTopic(writer: RoomWriter, actorId: string, topic: string | null): Promise<void> {
  if (topic === writer.room.topic) return;
  writer.assertNotArchived();
  await writer.updateRoom({ topic });
  writer.addSystemMessage(actorId, { type: 'topic_changed', topic });
}

async function setArchived(writer: RoomWriter, actorId: string, archived: boolean): Promise<void> {
  if (archived === writer.room.archived) return;
  assertManager(writer, actorId);
  await writer.updateRoom({ archived });
  writer.addSystemMessage(actorId, { type: archived ? 'room_archived' : 'room_unarchived' });
}

export function updateRoom(
  context: ServerContext,
  { memberId: actorId }: Actor,
  roomId: string,
  { name, topic, archived, managerId }: RoomUpdate,
): Promise<Room> {
  return changeRoom(context, roomId, async (writer) => {
    writer.assertMember(actorId);
    assertNotDirect(writer);
    if (name !== undefined) await setName(writer, actorId, name);
    if (topic !== undefined) await setTopic(writer, actorId, topic || null);
    if (archived !== undefined) await setArchived(writer, actorId, archived);
    if (managerId !== undefined) {
      assertManager(writer, actorId);
      await transferManager(writer, actorId, managerId);
    }
    return serializeRoom(writer.room);
  });
}
