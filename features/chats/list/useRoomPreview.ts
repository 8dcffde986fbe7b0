import { useTranslation } from 'react-i18next';
import type { Room } from '@/contract/rooms';
import { formatBodyPreview, formatMessagePreview, getSenderName } from '@/lib/chat';
import { useDraft, useHasFailedEntries, useRoomState } from '@/lib/hooks/chat';
import { type MembersById, useCurrentMember, useDirectoryValue } from '@/lib/hooks/query/members';
import { getRoomSummary } from '@/services/sync';
import type { ColorName } from '@/theme';

/** The second line of a room's row: a failed send, else a draft, else the newest message. */
export function useRoomPreview(room: Room): { text: string; color: ColorName } {
  const { t } = useTranslation();
  const memberId = useCurrentMember().id;
  const lastMessage = useRoomState(room.id, (state) => getRoomSummary(state).lastMessage);
  const draftBody = useDraft(room.id);
  const hasFailedEntries = useHasFailedEntries(room.id);

  function formatLastMessage(membersById: MembersById): string {
    if (!lastMessage) return room.topic ?? t('chats.row.noMessages');
    const text = formatMessagePreview(lastMessage, membersById);
    if (lastMessage.kind === 'system' || lastMessage.deletedAt) return text;
    if (lastMessage.senderId === memberId) return t('chats.row.ownPreview', { text });
    if (room.type === 'direct') return text;
    return t('chats.row.senderPreview', { name: getSenderName(lastMessage, membersById), text });
  }

  const draftText = useDirectoryValue((membersById) => formatBodyPreview(draftBody, membersById));
  const lastMessageText = useDirectoryValue(formatLastMessage);

  if (hasFailedEntries) return { text: t('chats.row.sendFailed'), color: 'dangerText' };
  if (draftText) return { text: t('chats.row.draftPreview', { text: draftText }), color: 'accentText' };
  return { text: lastMessageText, color: 'mutedText' };
}
