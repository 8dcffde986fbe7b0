import { randomUUID } from 'node:crypto';
import type { Message } from '@/contract/messages';
import { patchEvents } from '@/contract/sync';
import { definePerServer, type ServerContext } from '../../context';
import { applyItems, createBatchQueue } from '../../db/batch-queue';
import { runTransaction, type Transaction } from '../../db/database';
import { ApiError } from '../../errors/api-error';
import { createDeactivatedError } from '../auth/authentication.service';
import { attachMessageContent } from '../files/attachments.service';
import { changeRooms, getWriter, type RoomWriters } from '../rooms/room-transaction';
import type { MessageFields, RoomWriter } from '../rooms/room-writer';
import { getIdempotencyKey, readSendChecks, type SendChecks } from './send-checks';
import { getThreadParent, recordReply } from './threads';

const MAX_SENDS_PER_COMMIT = 500;

export type Send = MessageFields & Pick<Message, 'roomId' | 'clientId' | 'senderId' | 'kind'>;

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

async function applySends(
  tx: Transaction,
  writers: RoomWriters,
  sends: Send[],
): Promise<(Message | ApiError)[]> {
  const authorIds = sends.map(getAuthorId).filter((id) => id !== null);
  const directMemberIds = [...writers.values()].flatMap(({ room, memberIds }) =>
    room.type === 'direct' ? [...memberIds] : [],
  );
  const clientIds = sends.map(({ clientId }) => clientId);
  const checks = await readSendChecks(tx, clientIds, [...authorIds, ...directMemberIds]);
  return applyItems(sends, (send) => applySend(getWriter(writers, send.roomId), checks, send));
}

function commitSends(context: ServerContext, sends: Send[]): Promise<(Message | ApiError)[]> {
  const roomIds = sends.map(({ roomId }) => roomId);
  return runTransaction(context.db, (tx) =>
    changeRooms(context, tx, roomIds, (writers) => applySends(tx, writers, sends), patchEvents.messageNew),
  );
}

/** Sends from every room on this node share commits. */
export const getSendQueue = definePerServer((context) =>
  createBatchQueue<Send, Message>(MAX_SENDS_PER_COMMIT, (sends) => commitSends(context, sends)),
);
