import { and, eq, isNotNull } from 'drizzle-orm';
import { canDeleteMessage, canEditMessage, MAX_PINS_PER_ROOM, type Message } from '@/contract/messages';
import type { ServerContext } from '../../context';
import { ApiError, createFieldError } from '../../errors/api-error';
import { detachFiles } from '../files/attachments.service';
import { changeRoom } from '../rooms/room-transaction';
import type { RoomWriter } from '../rooms/room-writer';
import { assertNotDeleted, getReadableMessage } from './message-access';
import { deleteMessageTargets, insertMessageTargets } from './message-targets';
import { messages } from './messages.tables';

/** Runs `operation` on the message's current row, under the lock of a room that `memberId` may write to. */
async function changeMessage(
  context: ServerContext,
  memberId: string,
  messageId: string,
  operation: (writer: RoomWriter, message: Message) => Promise<Message>,
): Promise<Message> {
  const { roomId } = await getReadableMessage(context.db, memberId, messageId);
  return changeRoom(context, roomId, async (writer) => {
    const message = await getReadableMessage(writer.tx, memberId, messageId);
    writer.assertNotArchived();
    return operation(writer, message);
  });
}

export function editMessage(
  context: ServerContext,
  memberId: string,
  messageId: string,
  body: string,
): Promise<Message> {
  return changeMessage(context, memberId, messageId, async (writer, message) => {
    assertNotDeleted(message);
    if (!canEditMessage(message, memberId))
      throw new ApiError('forbidden', 'Only its author may edit a message.');
    if (message.kind === 'text' && body.trim() === '') throw createFieldError({ body: 'required' });
    if (body === message.body) return message;

    const edited = await writer.updateMessage(messageId, { body, editedAt: writer.timestamp });
    await deleteMessageTargets(writer.tx, messageId);
    await insertMessageTargets(writer.tx, [edited]);
    return edited;
  });
}

/** Erases the content from the row itself, so that no query can serve it again. */
export function deleteMessage(context: ServerContext, memberId: string, messageId: string): Promise<Message> {
  return changeMessage(context, memberId, messageId, async (writer, message) => {
    if (message.deletedAt !== null && message.senderId === memberId) return message;
    if (!canDeleteMessage(message, memberId))
      throw new ApiError('forbidden', 'Only its sender may delete a message.');

    await deleteMessageTargets(writer.tx, messageId);
    await detachFiles(context, writer.tx, messageId);
    return writer.updateMessage(messageId, {
      body: '',
      fileId: null,
      file: null,
      emoticonRef: null,
      reactions: [],
      pinnedAt: null,
      deletedAt: writer.timestamp,
    });
  });
}

export function pinMessage(
  context: ServerContext,
  memberId: string,
  messageId: string,
  isPinned: boolean,
): Promise<Message> {
  return changeMessage(context, memberId, messageId, async (writer, message) => {
    if (isPinned === (message.pinnedAt !== null)) return message;
    if (!isPinned) return writer.updateMessage(messageId, { pinnedAt: null });

    assertNotDeleted(message);
    const pinCount = await writer.tx.$count(
      messages,
      and(eq(messages.roomId, message.roomId), isNotNull(messages.pinnedAt)),
    );
    if (pinCount >= MAX_PINS_PER_ROOM) {
      throw new ApiError('pin_limit_reached', `A room holds at most ${MAX_PINS_PER_ROOM} pinned messages.`);
    }
    return writer.updateMessage(messageId, { pinnedAt: writer.timestamp });
  });
}
