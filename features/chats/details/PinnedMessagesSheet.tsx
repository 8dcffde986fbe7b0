import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { QueryState, Sheet } from '@/components/ui';
import { usePinnedMessages } from '@/lib/hooks/chat';
import { MessageLinkRow } from '../components/MessageLinkRow';

export function PinnedMessagesSheet({ roomId, onClose }: { roomId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const pinnedMessages = usePinnedMessages(roomId);
  return (
    <Sheet title={t('chats.details.pins')} layout="list" onClose={onClose}>
      <QueryState
        query={pinnedMessages}
        empty={{
          icon: 'pin-outline',
          title: t('chats.details.noPins'),
          message: t('chats.details.noPinsMessage'),
        }}
      >
        {(messages) => (
          <FlatList
            data={messages}
            renderItem={({ item }) => <MessageLinkRow message={item} onOpen={onClose} />}
          />
        )}
      </QueryState>
    </Sheet>
  );
}
