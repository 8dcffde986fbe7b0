import { eq, inArray, sql } from 'drizzle-orm';
import { EVERYONE, listMentionTargets } from '@/contract/mentions';
import type { Message } from '@/contract/messages';
import { bindIds } from '../../db/arrays';
import type { Transaction } from '../../db/database';
import { messages, messageTargets } from './messages.tables';

function listMentionedIds({ body, roomId, isForwarded }: Message): string[] {
  const targets = isForwarded ? [] : listMentionTargets(body);
  return targets.includes(EVERYONE) ? [roomId] : targets;
}

/** Records whom `storedMessages` address, among the room's members. A batch of plain messages costs no query. */
export async function insertMessageTargets(tx: Transaction, storedMessages: Message[]): Promise<void> {
  const replyIds = storedMessages.filter(({ parentId }) => parentId !== null).map(({ id }) => id);
  const mentions = storedMessages.flatMap((message) =>
    listMentionedIds(message).map((targetId) => ({ messageId: message.id, targetId })),
  );
  if (replyIds.length === 0 && mentions.length === 0) return;

  const messageIds = mentions.map(({ messageId }) => messageId);
  const targetIds = mentions.map(({ targetId }) => targetId);
  await tx.execute(sql`
    with target (message_id, id) as (
      select * from unnest(${bindIds(messageIds)}, ${bindIds(targetIds)})
      union
      select messages.id, member_id from messages join thread_followers using (parent_id)
      where messages.id = any(${bindIds(replyIds)}) and seq >= since_seq
    )
    insert into message_targets (ordinal, target_id, room_id, seq)
    select ordinal, target.id, room_id, seq
    from target join messages on messages.id = target.message_id
    where target.id is distinct from sender_id and (
      target.id = room_id
      or (select not has_left from room_members where room_id = messages.room_id and member_id = target.id)
    )`);
}

export async function deleteMessageTargets(tx: Transaction, messageId: string): Promise<void> {
  const ordinals = tx.select({ ordinal: messages.ordinal }).from(messages).where(eq(messages.id, messageId));
  await tx.delete(messageTargets).where(inArray(messageTargets.ordinal, ordinals));
}
