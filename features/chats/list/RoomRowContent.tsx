import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RoomAvatar } from '@/components/chat';
import { Badge, Icon, Text } from '@/components/ui';
import type { RoomSummary } from '@/services/sync';
import { ListTimestamp } from '../components/ListTimestamp';
import { useRoomPreview } from './useRoomPreview';

export function RoomRowContent({ summary, title }: { summary: RoomSummary; title: string }): ReactNode {
  const { t } = useTranslation();
  const { room, membership, unreadCount, mentionCount, lastActivityAt } = summary;
  const preview = useRoomPreview(summary);
  return (
    <>
      <RoomAvatar room={room} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="label" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {room.type !== 'direct' && (
            <Text
              role="img"
              aria-label={t('rooms.memberCount', { count: room.memberCount })}
              variant="caption"
              color="mutedText"
            >
              {room.memberCount}
            </Text>
          )}
          {membership.isFavorite && (
            <Icon name="star" size={12} color="unreadCount" label={t('chats.details.favorite')} />
          )}
          {membership.muted && (
            <Icon
              name="notifications-off"
              size={13}
              color="mutedText"
              label={t('chats.details.levels.muted')}
            />
          )}
          <ListTimestamp instant={lastActivityAt} />
        </View>
        <View style={styles.line}>
          <Text variant="small" color={preview.color} numberOfLines={1} style={styles.preview}>
            {preview.text}
          </Text>
          {mentionCount > 0 && (
            <Icon name="at" size={18} color="accentText" label={t('chats.row.mentioned')} />
          )}
          <Badge
            count={unreadCount}
            isMuted={membership.muted}
            label={t('chats.row.unreadCount', { count: unreadCount })}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 22 },
  title: { flexShrink: 1 },
  preview: { flex: 1 },
});
