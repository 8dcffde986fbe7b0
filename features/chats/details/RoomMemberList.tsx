import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AddMembersSheet } from '@/components/chat/AddMembersSheet';
import { ErrorState, ListRow, LoadingState, SectionTitle } from '@/components/ui';
import type { Room } from '@/contract/rooms';
import { useRoomMemberList } from '@/lib/hooks/chat';
import { useMembersById } from '@/lib/hooks/query/members';
import { spacing } from '@/theme';
import { RoomMemberRow } from './RoomMemberRow';

/** The room's members as a virtualised list, which scrolls together with `children` above it. */
export function RoomMemberList({ room, children }: { room: Room; children: ReactNode }): ReactNode {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const membersById = useMembersById();
  const { data: memberIds, error, refetch, loadMore } = useRoomMemberList(room.id);
  const [isAdding, setIsAdding] = useState(false);
  const members = useMemo(() => {
    const loadedMembers = (memberIds ?? []).flatMap((memberId) => membersById.get(memberId) ?? []);
    // A large room loads in pages, so sorting would move rows while the member scrolls.
    if (room.isLarge) return loadedMembers;
    const collator = new Intl.Collator(language);
    return loadedMembers.sort((first, second) => collator.compare(first.name, second.name));
  }, [memberIds, membersById, room.isLarge, language]);

  const header = (
    <>
      {children}
      <SectionTitle>{t('rooms.memberCount', { count: room.memberCount })}</SectionTitle>
      {room.type !== 'direct' && !room.archived && (
        <ListRow icon="person-add-outline" title={t('chats.members.add')} onPress={() => setIsAdding(true)} />
      )}
    </>
  );
  return (
    <>
      <FlatList
        data={members}
        renderItem={({ item }) => <RoomMemberRow room={room} member={item} />}
        onEndReached={loadMore}
        windowSize={5}
        ListHeaderComponent={header}
        ListEmptyComponent={error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
        contentContainerStyle={styles.content}
      />
      {isAdding && <AddMembersSheet roomId={room.id} onClose={() => setIsAdding(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.md, paddingTop: spacing.xs } });
