import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import type { Message } from '@/contract/messages';
import { isNoticeRoom } from '@/contract/rooms';
import { patchEvents } from '@/contract/sync';
import { definePerServer, type ServerContext } from '../../context';
import { applyItems, type BatchQueue, createBatchQueue } from '../../db/batch-queue';
import { runTransaction } from '../../db/database';
import { ApiError } from '../../errors/api-error';
import { createDeactivatedError } from '../auth/authentication.service';
import { attachMessageContent } from '../files/attachments.service';
import { changeLockedRooms, getWriter, lockRooms } from '../rooms/room-transaction';
import type { MessageFields, RoomWriter } from '../rooms/room-writer';
import { getIdempotencyKey, readSendChecks, type SendChecks, type SendIdentity } from './send-checks';
import { getThreadParent, recordReply } from './threads';

const MAX_SENDS_PER_COMMIT = 500;
/** One queue's fan-out overlaps another's commit, and a room that waits for its lock stalls only its own queue. */
const QUEUE_COUNT = 4;

export type Send = MessageFields & SendIdentity & Pick<Message, 'kind'>;

/** A system message reports what already happened, so its actor needs no access to the room. */
function getAuthorId(send: Send): string | null {
  return send.kind === 'system' ? null : send.senderId;
}

function assertRoomWritable(writer: RoomWriter, { deactivatedIds }: SendChecks): void {
  writer.assertNotArchived();
  if (writer.room.type === 'direct' && [...writer.memberIds].some((id) => deactivatedIds.has(id))) {
    throw new ApiError('recipient_deactivated', 'The other member of the direct chat is deactivated.');
  }
}

/** Every refusal precedes the first write, so a refused send leaves the rest of its batch intact. */
async function applySend(writer: RoomWriter, checks: SendChecks, send: Send): Promise<Message> {
  const authorId = getAuthorId(send);
  if (authorId !== null) {
    writer.assertMember(authorId);
    if (checks.deactivatedIds.has(authorId)) throw createDeactivatedError();
    if (isNoticeRoom(writer.room)) throw new ApiError('forbidden', 'A member cannot post in a notice room.');
  }
  const key = getIdempotencyKey(send);
  const storedMessage = checks.messageByKey.get(key);
  if (storedMessage) return storedMessage;
  if (send.kind !== 'system') assertRoomWritable(writer, checks);

  const parent = send.parentId ? await getThreadParent(writer, send.parentId) : null;
  const fields = { id: randomUUID(), ...send };
  if (authorId !== null && (send.fileId || send.emoticonRef)) {
    const author = { memberId: authorId, workspaceId: writer.room.workspaceId };
    fields.file = await attachMessageContent(writer.tx, author, fields);
  }
  const message = writer.addMessage(fields);
  if (parent) await recordReply(writer, parent, message);
  checks.messageByKey.set(key, message);
  return message;
}

function commitSends(context: ServerContext, sends: Send[]): Promise<(Message | ApiError)[]> {
  const roomIds = sends.map(({ roomId }) => roomId);
  return runTransaction(context.db, async (tx) => {
    const [lockedRooms, checks] = await Promise.all([
      lockRooms(context, tx, roomIds),
      readSendChecks(tx, sends),
    ]);
    return changeLockedRooms(
      context,
      tx,
      lockedRooms,
      (writers) => applyItems(sends, (send) => applySend(getWriter(writers, send.roomId), checks, send)),
      patchEvents.messageNew,
    );
  });
}

const getSendQueues = definePerServer((context) =>
  range(QUEUE_COUNT).map(() =>
    createBatchQueue<Send, Message>(MAX_SENDS_PER_COMMIT, (sends) => commitSends(context, sends)),
  ),
);

/** A room always uses the same queue, which keeps its sends in order. The rooms of a queue share commits. */
export function enqueueSend(context: ServerContext, send: Send): Promise<Message> {
  const queueIndex = Number.parseInt(send.roomId.slice(-2), 16) % QUEUE_COUNT;
  const queue = getSendQueues(context)[queueIndex] as BatchQueue<Send, Message>;
  return queue.enqueueItem(send);
}

export async function waitForSends(context: ServerContext): Promise<void> {
  await Promise.all(getSendQueues(context).map((queue) => queue.waitUntilIdle()));
}
