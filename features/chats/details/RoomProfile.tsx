import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RoomAvatar } from '@/components/chat';
import { StatusChip, Text } from '@/components/ui';
import type { Room } from '@/contract/rooms';
import { useRoomTitle } from '@/lib/hooks/chat';
import { spacing } from '@/theme';

export function RoomProfile({ room }: { room: Room }): ReactNode {
  const { t } = useTranslation();
  const title = useRoomTitle(room.id);
  return (
    <View style={styles.profile}>
      <RoomAvatar room={room} size={56} />
      <View style={styles.texts}>
        <Text variant="heading">{title}</Text>
        {room.topic !== null && (
          <Text variant="small" color="mutedText" selectable>
            {room.topic}
          </Text>
        )}
        <View style={styles.chips}>
          {room.type === 'group' && <StatusChip label={t('chats.details.group')} />}
          {room.type === 'channel' && (
            <StatusChip
              label={t(room.isPublic ? 'chats.details.publicChannel' : 'chats.details.privateChannel')}
            />
          )}
          {room.archived && <StatusChip label={t('chats.filters.archived')} tone="warning" />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.xs },
  texts: { flex: 1, gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
