import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui';
import { MessageTodoSheet } from '@/features/todos';
import { useMessage } from '@/lib/hooks/chat';
import { useConversationActions, type MessageOverlay } from '../conversation-context';
import { EmojiPicker } from '../reactions/EmojiPicker';
import { ForwardSheet } from './ForwardSheet';
import { ReactionsSheet, UnreadMembersSheet } from './MemberListSheets';
import { MessageMenu } from './MessageMenu';

interface MessageOverlaysProps {
  roomId: string;
  overlay: MessageOverlay;
  onClose: () => void;
}

export function MessageOverlays({ roomId, overlay, onClose }: MessageOverlaysProps): ReactNode {
  const { t } = useTranslation();
  const { toggleReaction } = useConversationActions();
  const message = useMessage(roomId, overlay.messageId);
  if (!message || message.deletedAt) return null;

  const handleReact = (emoji: string): void => {
    onClose();
    toggleReaction(message, emoji);
  };

  switch (overlay.type) {
    case 'menu':
      return (
        <MessageMenu message={message} anchor={overlay.anchor} onReact={handleReact} onClose={onClose} />
      );
    case 'emojiPicker':
      return (
        <Sheet title={t('conversation.addReaction')} layout="list" onClose={onClose}>
          <EmojiPicker onSelect={handleReact} />
        </Sheet>
      );
    case 'reactions':
      return <ReactionsSheet message={message} onClose={onClose} />;
    case 'unreadMembers':
      return <UnreadMembersSheet message={message} onClose={onClose} />;
    case 'todo':
      return <MessageTodoSheet message={message} onClose={onClose} />;
    case 'forward':
      return <ForwardSheet messageId={message.id} onClose={onClose} />;
  }
}
