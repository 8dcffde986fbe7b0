import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddMembersSheet } from '@/components/chat/AddMembersSheet';
import { EmptyState } from '@/components/ui';
import { useRoomState } from '@/lib/hooks/chat';

export function EmptyTimeline({ roomId }: { roomId: string }): ReactNode {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const needsMembers = useRoomState(
    roomId,
    ({ room }) => room.type !== 'direct' && room.memberCount === 1 && !room.archived,
  );
  const addAction = {
    label: t('chats.members.add'),
    icon: 'person-add-outline',
    onPress: () => setIsAdding(true),
  } as const;

  return (
    <>
      <EmptyState
        icon="chatbubbles-outline"
        title={t('conversation.emptyTitle')}
        message={needsMembers ? undefined : t('conversation.emptyMessage')}
        action={needsMembers ? addAction : undefined}
      />
      {isAdding && <AddMembersSheet roomId={roomId} onClose={() => setIsAdding(false)} />}
    </>
  );
}
