import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/layout';
import { IconButton } from '@/components/ui';
import { useRoomTitle } from '@/lib/hooks/chat';
import { Conversation } from './Conversation';

interface ThreadPaneProps {
  roomId: string;
  parentId: string;
  linkedMessageId?: string;
  isSidePane: boolean;
  onClose: () => void;
}

export function ThreadPane({
  roomId,
  parentId,
  linkedMessageId,
  isSidePane,
  onClose,
}: ThreadPaneProps): ReactNode {
  const { t } = useTranslation();
  const roomTitle = useRoomTitle(roomId);
  const title = t('conversation.thread');
  const header = isSidePane ? (
    <Header title={title} actions={<IconButton icon="close" label={t('common.close')} onPress={onClose} />} />
  ) : (
    <Header title={title} subtitle={roomTitle} leading="back" onBack={onClose} />
  );
  return (
    <Screen width="full" header={header}>
      <Conversation roomId={roomId} parentId={parentId} linkedMessageId={linkedMessageId} />
    </Screen>
  );
}
