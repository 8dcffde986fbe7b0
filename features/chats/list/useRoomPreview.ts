import { useTranslation } from 'react-i18next';
import { formatBodyPreview, formatMessagePreview, getSenderName } from '@/lib/chat';
import { useDraft, useHasFailedEntries } from '@/lib/hooks/chat';
import { useMembersById } from '@/lib/hooks/query/members';
import type { RoomSummary } from '@/services/sync';
import type { ColorName } from '@/theme';

/** The second line of a room's row: a failed send, else a draft, else the newest message. */
export function useRoomPreview({ room, membership, lastMessage }: RoomSummary): {
  text: string;
  color: ColorName;
} {
  const { t } = useTranslation();
  const membersById = useMembersById();
  const draft = formatBodyPreview(useDraft(room.id), membersById);
  const hasFailedEntries = useHasFailedEntries(room.id);

  function formatLastMessage(): string {
    if (!lastMessage) return room.topic ?? t('chats.row.noMessages');
    const text = formatMessagePreview(lastMessage, membersById);
    if (lastMessage.kind === 'system' || lastMessage.deletedAt) return text;
    if (lastMessage.senderId === membership.memberId) return t('chats.row.ownPreview', { text });
    if (room.type === 'direct') return text;
    return t('chats.row.senderPreview', { name: getSenderName(lastMessage, membersById), text });
  }

  if (hasFailedEntries) return { text: t('chats.row.sendFailed'), color: 'dangerText' };
  if (draft) return { text: t('chats.row.draftPreview', { text: draft }), color: 'accentText' };
  return { text: formatLastMessage(), color: 'mutedText' };
}
