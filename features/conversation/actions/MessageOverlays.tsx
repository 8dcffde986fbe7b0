import type { ReactNode } from 'react';
import { MessageTodoSheet } from '@/features/todos';
import { useMessage } from '@/lib/hooks/chat';
import { useConversationActions, type MessageOverlay } from '../conversation-context';
import { EmojiPickerSheet } from '../reactions/EmojiPickerSheet';
import { ForwardSheet } from './ForwardSheet';
import { ReactionsSheet, UnreadMembersSheet } from './MemberListSheets';
import { MessageMenu } from './MessageMenu';

interface MessageOverlaysProps {
  roomId: string;
  overlay: MessageOverlay;
  onClose: () => void;
}

export function MessageOverlays({ roomId, overlay, onClose }: MessageOverlaysProps): ReactNode {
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
      return <EmojiPickerSheet onSelect={handleReact} onClose={onClose} />;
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
