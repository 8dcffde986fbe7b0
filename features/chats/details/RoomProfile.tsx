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
      <RoomAvatar room={room} size={64} />
      <Text variant="heading" align="center" style={styles.text}>
        {title}
      </Text>
      {room.topic !== null && (
        <Text variant="small" color="mutedText" align="center" selectable style={styles.text}>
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
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  text: { alignSelf: 'stretch' },
  chips: { flexDirection: 'row', gap: spacing.sm },
});
