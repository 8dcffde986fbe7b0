import { eq } from 'drizzle-orm';
import type { Message } from '@/contract/messages';
import { createFieldError } from '../../errors/api-error';
import type { RoomWriter } from '../rooms/room-writer';
import { messageColumns, messages, threadFollowers } from './messages.tables';

/** Threads are one level deep, and continue after their parent is deleted. */
export async function getThreadParent({ tx, room }: RoomWriter, parentId: string): Promise<Message> {
  const [parent] = await tx.select(messageColumns).from(messages).where(eq(messages.id, parentId));
  if (parent?.roomId !== room.id || parent.parentId !== null || parent.kind === 'system') {
    throw createFieldError({ parentId: 'invalid' });
  }
  return parent;
}

export async function recordReply(
  writer: RoomWriter,
  parent: Message,
  { seq, senderId, createdAt }: Message,
): Promise<void> {
  await writer.updateMessage(parent.id, {
    replyCount: parent.replyCount + 1,
    lastReply: { seq, senderId, createdAt },
  });
  const followerIds = [parent.senderId, senderId].filter((id) => id !== null);
  if (followerIds.length === 0) return;
  await writer.tx
    .insert(threadFollowers)
    .values(followerIds.map((memberId) => ({ parentId: parent.id, memberId, sinceSeq: seq })))
    .onConflictDoNothing();
}
