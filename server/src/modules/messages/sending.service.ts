import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Message, MessageDraft } from '@/contract/messages';
import type { SystemEvent } from '@/contract/system-events';
import type { ServerContext } from '../../context';
import type { Executor } from '../../db/database';
import { ApiError } from '../../errors/api-error';
import { assertNotDeleted, getReadableMessage } from './message-access';
import { messages } from './messages.tables';
import { enqueueSend } from './send-queue';

/** A message that no member wrote. A repeated `clientId` in the room returns the stored message. */
export type ServerMessage = { roomId: string; clientId?: string } & (
  | { kind: 'system'; senderId: string | null; systemEvent: SystemEvent }
  | { kind: 'integration'; senderLabel: string; body: string }
);

type Destination = Pick<Message, 'roomId' | 'clientId'>;

function getMessageKind({
  fileId,
  emoticonRef,
}: Pick<MessageDraft, 'fileId' | 'emoticonRef'>): Message['kind'] {
  if (fileId) return 'file';
  return emoticonRef ? 'emoticon' : 'text';
}

export function sendMessage(context: ServerContext, senderId: string, draft: MessageDraft): Promise<Message> {
  return enqueueSend(context, {
    roomId: draft.roomId,
    clientId: draft.clientId,
    senderId,
    kind: getMessageKind(draft),
    body: draft.body ?? '',
    parentId: draft.parentId ?? null,
    fileId: draft.fileId ?? null,
    emoticonRef: draft.emoticonRef ?? null,
  });
}

/**
 * The caller has checked that it may post to `roomId`. It must not be inside a transaction, because this
 * waits for another connection: there, use `changeRooms` and `writer.addSystemMessage`.
 */
export function postMessage(context: ServerContext, message: ServerMessage): Promise<Message> {
  return enqueueSend(context, {
    senderId: null,
    ...message,
    clientId: message.clientId ?? randomUUID(),
  });
}

async function findSentMessageId(
  executor: Executor,
  senderId: string,
  { roomId, clientId }: Destination,
): Promise<string | undefined> {
  const [message] = await executor
    .select({ id: messages.id })
    .from(messages)
    .where(
      and(eq(messages.clientId, clientId), eq(messages.roomId, roomId), eq(messages.senderId, senderId)),
    );
  return message?.id;
}

/** The copy is independent of the original, and names neither its room nor its sender. */
export async function forwardMessage(
  context: ServerContext,
  senderId: string,
  messageId: string,
  destination: Destination,
): Promise<Message> {
  // A retry returns the stored copy, also when the original is no longer available.
  const copyId = await findSentMessageId(context.db, senderId, destination);
  if (copyId) return getReadableMessage(context.db, senderId, copyId);

  const original = await getReadableMessage(context.db, senderId, messageId);
  const { kind, body, fileId, emoticonRef } = original;
  assertNotDeleted(original);
  if (kind === 'system') throw new ApiError('forbidden', 'A system message cannot be forwarded.');
  if (kind === 'file' && original.file === null)
    throw new ApiError('file_unavailable', 'The file was removed.');

  const content = { kind: getMessageKind(original), body, fileId, emoticonRef };
  return enqueueSend(context, { ...destination, ...content, senderId, isForwarded: true });
}
