import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { RoomAvatar } from '@/components/chat';
import { Button, EmptyState, ListRow, SearchField, Sheet, StatusChip } from '@/components/ui';
import { getRoomTitle } from '@/lib/chat';
import { useForwardMessage, useRoom, useRoomIds, useRoomTitle, useSyncState } from '@/lib/hooks/chat';
import { useMembersById } from '@/lib/hooks/query/members';
import { HAS_MOUSE } from '@/lib/pointer';
import { matchesQuery } from '@/lib/text/matches-query';
import { generateId } from '@/services/generate-id';
import { spacing } from '@/theme';
import { memoize } from '@/tree-shaken/es-toolkit';
import { getReadOnlyReason } from '../read-only';

interface ForwardTarget {
  messageId: string;
  roomId: string;
  clientId: string;
}

function ForwardRow(target: ForwardTarget): ReactNode {
  const { t } = useTranslation();
  const room = useRoom(target.roomId);
  const title = useRoomTitle(target.roomId);
  const { mutate, isPending, isSuccess } = useForwardMessage();
  const action = isSuccess ? (
    <StatusChip label={t('conversation.sent')} icon="checkmark" tone="success" />
  ) : (
    <Button
      label={t('conversation.send')}
      aria-label={`${t('conversation.send')}: ${title}`}
      variant="secondary"
      isLoading={isPending}
      onPress={() => mutate(target)}
    />
  );
  return <ListRow title={title} leading={room && <RoomAvatar room={room} size={38} />} actions={action} />;
}

export function ForwardSheet({ messageId, onClose }: { messageId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const membersById = useMembersById();
  const [query, setQuery] = useState('');
  // One id per room, so a retry after a lost response forwards once.
  const [getClientId] = useState(() => memoize((_roomId: string) => generateId()));
  // The order is fixed at opening, so an arriving message cannot reorder the rooms during a press.
  const [orderedRoomIds] = useState(useRoomIds());
  const roomIds = useSyncState(({ rooms }) =>
    orderedRoomIds.filter((roomId) => {
      const state = rooms[roomId];
      return (
        state &&
        !getReadOnlyReason(state, membersById) &&
        matchesQuery(getRoomTitle(state, membersById), query)
      );
    }),
  );

  return (
    <Sheet title={t('conversation.forward')} layout="list" onClose={onClose}>
      <SearchField value={query} onChangeText={setQuery} autoFocus={HAS_MOUSE} style={styles.search} />
      <FlatList
        data={roomIds}
        keyExtractor={(roomId) => roomId}
        renderItem={({ item }) => (
          <ForwardRow messageId={messageId} roomId={item} clientId={getClientId(item)} />
        )}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyState icon="search" title={t('ui.noMatches')} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { marginBottom: spacing.sm } });
