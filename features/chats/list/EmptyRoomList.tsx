import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import type { RoomFilter } from '@/lib/chat';
import { useCurrentMember, useMembersById } from '@/lib/hooks/query/members';
import { AfterFirstSync } from '../components/AfterFirstSync';

function FilterEmptyState({ filter }: { filter: RoomFilter }): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useCurrentMember().role === 'admin';
  const isOnlyMember = useMembersById().size === 1;
  const title = t(`chats.emptyTitles.${filter}`);
  if (filter === 'unread' || filter === 'archived') return <EmptyState icon="checkmark-done" title={title} />;
  const browseAction = { label: t('chats.browse.title'), onPress: () => router.navigate('/chats/browse') };
  if (filter === 'channels') return <EmptyState icon="hash" title={title} action={browseAction} />;
  const inviteAction = {
    label: t('admin.invitePeople'),
    icon: 'person-add-outline',
    onPress: () => router.push('/admin/members?invite=open'),
  } as const;
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={title}
      message={t('chats.emptyMessage')}
      action={{ label: t('chats.startChat'), onPress: () => router.navigate('/chats/new-direct') }}
      secondaryAction={isAdmin && isOnlyMember ? inviteAction : browseAction}
    />
  );
}

export function EmptyRoomList({ filter }: { filter: RoomFilter }): ReactNode {
  return (
    <AfterFirstSync>
      <FilterEmptyState filter={filter} />
    </AfterFirstSync>
  );
}
