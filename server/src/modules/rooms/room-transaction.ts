import { uniq } from 'es-toolkit';
import { changedEvent } from '@/contract/realtime';
import { CHANNELS_TOPIC } from '@/contract/rooms';
import { type PatchEvent, patchEvents, SYNC_TOPIC } from '@/contract/sync';
import type { ServerContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { createNotFoundError } from '../../errors/api-error';
import { publishDomainEvent } from '../../events/domain-events';
import { emitEvent } from '../../realtime/broadcast';
import { publishChange } from '../../realtime/change-notices';
import { insertMessageTargets } from '../messages/message-targets';
import { getMemberIdsByRoomId, lockRoomRows, readReceiptPatch, saveRooms } from './room-store';
import { RoomWriter } from './room-writer';
import { type RoomChange, roomsChangedEvent } from './rooms.events';

/** The locked rooms by id. A room that does not exist is absent. */
export type RoomWriters = Map<string, RoomWriter>;

export function getWriter(writers: RoomWriters, roomId: string): RoomWriter {
  const writer = writers.get(roomId);
  if (!writer) throw createNotFoundError('Room');
  return writer;
}

/** PostgreSQL runs pipelined statements in order, so whatever is issued after this call runs under the locks. */
export async function lockRooms(
  context: ServerContext,
  tx: Transaction,
  roomIds: string[],
): Promise<RoomWriter[]> {
  const uniqueIds = uniq(roomIds);
  const [rows, memberIdsByRoomId] = await Promise.all([
    lockRoomRows(tx, uniqueIds),
    getMemberIdsByRoomId(tx, uniqueIds),
  ]);
  const timestamp = context.clock.now().toISOString();
  return rows.map((room) => new RoomWriter(tx, room, new Set(memberIdsByRoomId.get(room.id)), timestamp));
}

/** `nextTick` runs after the pending promise callbacks, so acknowledgements do not wait for a long fan-out. */
function publishAfterCommit(tx: Transaction, publishPatches: () => void): void {
  tx.afterCommit(() => process.nextTick(publishPatches));
}

/** Deferred receipts are published before any other patch of the room, or devices would see a gap. */
async function releaseReceipts(context: ServerContext, { tx, room, memberIds }: RoomWriter): Promise<void> {
  const patch = await readReceiptPatch(tx, room);
  publishAfterCommit(tx, () => emitEvent(context, 'member', [...memberIds], patchEvents.receiptRead, patch));
}

function publishChanges(context: ServerContext, event: PatchEvent, changes: RoomChange[]): void {
  for (const { patch, recipientIds, removedMemberIds } of changes) {
    emitEvent(context, 'member', recipientIds, event, patch);
    emitEvent(context, 'member', removedMemberIds, changedEvent, { topic: SYNC_TOPIC });
    if (patch.room?.isPublic) publishChange(context, 'workspace', patch.room.workspaceId, CHANNELS_TOPIC);
  }
  if (changes.length > 0) void publishDomainEvent(context, roomsChangedEvent, changes);
}

/** Runs `operation`, saves what it changed, and publishes the patches after `tx` commits. */
export async function changeLockedRooms<Result>(
  context: ServerContext,
  tx: Transaction,
  writers: RoomWriter[],
  operation: (writers: RoomWriters) => Promise<Result>,
  event: PatchEvent = patchEvents.roomChanged,
): Promise<Result> {
  const listUnpublished = (): RoomWriter[] => writers.filter(({ room }) => room.publishedRev < room.rev);
  await Promise.all(listUnpublished().map((writer) => releaseReceipts(context, writer)));

  const result = await operation(new Map(writers.map((writer) => [writer.room.id, writer])));

  const changes = writers.filter((writer) => writer.hasChanges()).map((writer) => writer.buildChange());
  publishAfterCommit(tx, () => publishChanges(context, event, changes));
  const changedRooms = listUnpublished().map(({ room }) => room);
  for (const room of changedRooms) room.publishedRev = room.rev;
  const newMessages = writers.flatMap((writer) => writer.newMessages);
  saveRooms(tx, changedRooms, newMessages);
  await insertMessageTargets(tx, newMessages);
  return result;
}

/** The write path for rooms. Their locks make revision order equal commit order on any number of nodes. */
export async function changeRooms<Result>(
  context: ServerContext,
  tx: Transaction,
  roomIds: string[],
  operation: (writers: RoomWriters) => Promise<Result>,
  event?: PatchEvent,
): Promise<Result> {
  return changeLockedRooms(context, tx, await lockRooms(context, tx, roomIds), operation, event);
}

/** Changes one room in its own transaction. `operation` checks access, with `writer.assertMember` for a member. */
export function changeRoom<Result>(
  context: ServerContext,
  roomId: string,
  operation: (writer: RoomWriter) => Promise<Result>,
  event?: PatchEvent,
): Promise<Result> {
  return runTransaction(context.db, (tx) =>
    changeRooms(context, tx, [roomId], (writers) => operation(getWriter(writers, roomId)), event),
  );
}
