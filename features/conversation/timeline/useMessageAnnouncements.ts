import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { announceText } from '@/components/ui';
import { formatMessagePreview, getSenderName } from '@/lib/chat';
import { useChatServices } from '@/lib/hooks/chat';
import { directoryStore, useCurrentMember } from '@/lib/hooks/query/members';
import { useIsViewing } from '@/lib/hooks/useIsViewing';
import { getTimelineKey, type TimelineRef } from '@/services/sync';

/** Sends each message that another member adds to the visible `timeline` to the screen reader. */
export function useMessageAnnouncements(timeline: TimelineRef): void {
  const { t } = useTranslation();
  const { sync } = useChatServices();
  const memberId = useCurrentMember().id;
  const isViewing = useIsViewing();
  const timelineKey = getTimelineKey(timeline);

  useEffect(() => {
    if (!isViewing) return undefined;
    return sync.subscribeToNewMessages((message) => {
      if (getTimelineKey(message) !== timelineKey) return;
      if (message.senderId === memberId || message.kind === 'system') return;
      const { membersById } = directoryStore.getState();
      const name = getSenderName(message, membersById);
      announceText(t('chats.row.senderPreview', { name, text: formatMessagePreview(message, membersById) }));
    });
  }, [sync, timelineKey, memberId, isViewing, t]);
}
