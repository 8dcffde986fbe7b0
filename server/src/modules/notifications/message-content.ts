import { compact, uniq } from 'es-toolkit';
import { EVERYONE, formatMentions, listMentionTargets } from '@/contract/mentions';
import { flattenBody } from '@/contract/message-preview';
import type { Message } from '@/contract/messages';
import { createMessageNotification, type MessageNotification } from '@/contract/notifications';
import type { Room } from '@/contract/rooms';
import { matchIds } from '../../db/arrays';
import type { Executor } from '../../db/database';
import { members } from '../members/members.tables';

export type RoomMessage = { room: Pick<Room, 'workspaceId' | 'type' | 'name'>; message: Message };

/** Loads the names in `roomMessages` with one query, and returns a function that describes any one of them. */
export async function loadMessageDescriber(
  executor: Executor,
  roomMessages: RoomMessage[],
): Promise<(roomMessage: RoomMessage) => MessageNotification> {
  const targets = roomMessages.flatMap(({ message }) => [
    message.senderId,
    ...listMentionTargets(message.body),
  ]);
  const memberIds = uniq(compact(targets)).filter((target) => target !== EVERYONE);
  const rows = await executor
    .select({ id: members.id, workspaceId: members.workspaceId, name: members.name })
    .from(members)
    .where(matchIds(members.id, memberIds));
  const memberById = new Map(rows.map((row) => [row.id, row]));

  return ({ room, message }) => {
    function getName(target: string): string {
      if (target === EVERYONE) return EVERYONE;
      const member = memberById.get(target);
      // A body can hold any id, including one from another workspace.
      return member?.workspaceId === room.workspaceId ? member.name : '';
    }
    return createMessageNotification(message, {
      roomName: room.name,
      senderName: message.senderLabel ?? getName(message.senderId ?? ''),
      preview: formatMentions(flattenBody(message.body), getName) || (message.file?.name ?? ''),
    });
  };
}
