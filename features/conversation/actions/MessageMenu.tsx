import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getAppUrl } from '@/components/message-text/app-links';
import { ActionMenu, confirmAction, type ActionMenuProps, type Anchor } from '@/components/ui';
import { copyText } from '@/components/ui/copy-text';
import { canDeleteMessage, canEditMessage, type Message } from '@/contract/messages';
import { formatMessageText, getMessagePath } from '@/lib/chat';
import { useDeleteMessage, usePinMessage } from '@/lib/hooks/chat';
import { useCurrentMember, useMembersById } from '@/lib/hooks/query/members';
import { useConversationActions } from '../conversation-context';
import { QuickReactions } from '../reactions/QuickReactions';
import { useReadOnlyReason } from '../read-only';

interface MessageMenuProps {
  message: Message;
  anchor?: Anchor;
  onReact: (emoji: string) => void;
  onClose: () => void;
}

export function MessageMenu({ message, anchor, onReact, onClose }: MessageMenuProps): ReactNode {
  const { t } = useTranslation();
  const { openOverlay, openThread, startEditing } = useConversationActions();
  const memberId = useCurrentMember().id;
  const membersById = useMembersById();
  const isWritable = useReadOnlyReason(message.roomId) === undefined;
  const pinMutation = usePinMessage();
  const deleteMutation = useDeleteMessage();
  const messageId = message.id;
  const hasText = message.body !== '';

  async function deleteAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('conversation.deleteTitle'),
      message: t('conversation.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate({ messageId });
  }

  const actions: ActionMenuProps['actions'] = [
    isWritable &&
      openThread !== undefined && {
        label: t('conversation.replyInThread'),
        icon: 'chatbubble-outline',
        onPress: () => openThread(messageId),
      },
    {
      label: t('conversation.makeTodo'),
      icon: 'checkbox-outline',
      onPress: () => openOverlay({ type: 'todo', messageId }),
    },
    message.reactions.length > 0 && {
      label: t('conversation.whoReacted'),
      icon: 'people-outline',
      onPress: () => openOverlay({ type: 'reactions', messageId }),
    },
    hasText && {
      label: t('conversation.copyText'),
      icon: 'copy-outline',
      onPress: () => copyText(formatMessageText(message, membersById)),
    },
    {
      label: t('conversation.copyLink'),
      icon: 'link-outline',
      onPress: () => copyText(getAppUrl(getMessagePath(message))),
    },
    {
      label: t('conversation.forward'),
      icon: 'arrow-redo-outline',
      onPress: () => openOverlay({ type: 'forward', messageId }),
    },
    isWritable && {
      label: t(message.pinnedAt ? 'conversation.unpin' : 'conversation.pin'),
      icon: 'pin-outline',
      onPress: () => pinMutation.mutate({ messageId, isPinned: !message.pinnedAt }),
    },
    isWritable &&
      hasText &&
      canEditMessage(message, memberId) && {
        label: t('common.edit'),
        icon: 'pencil-outline',
        onPress: () => startEditing(messageId),
      },
    isWritable &&
      canDeleteMessage(message, memberId) && {
        label: t('common.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: deleteAfterConfirmation,
      },
  ];

  const header = isWritable && (
    <QuickReactions
      message={message}
      onSelect={onReact}
      onOpenPicker={() => openOverlay({ type: 'emojiPicker', messageId })}
    />
  );
  return (
    <ActionMenu
      title={t('conversation.actions')}
      anchor={anchor}
      header={header}
      actions={actions}
      onClose={onClose}
    />
  );
}
