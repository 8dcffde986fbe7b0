import { eq } from 'drizzle-orm';
import type { Message } from '@/contract/messages';
import type { Executor } from '../../db/database';
import { ApiError, createNotFoundError } from '../../errors/api-error';
import { matchMembership } from '../rooms/room-access';
import { roomMembers } from '../rooms/rooms.tables';
import { messageColumns, messages } from './messages.tables';

/** Throws `not_found` unless `memberId` is in the message's room. */
export async function getReadableMessage(
  executor: Executor,
  memberId: string,
  messageId: string,
): Promise<Message> {
  const [message] = await executor
    .select(messageColumns)
    .from(messages)
    .innerJoin(roomMembers, matchMembership(memberId, messages.roomId))
    .where(eq(messages.id, messageId));
  if (!message) throw createNotFoundError('Message');
  return message;
}

export function assertNotDeleted(message: Message): void {
  if (message.deletedAt !== null) throw new ApiError('message_deleted', 'The message is deleted.');
}
