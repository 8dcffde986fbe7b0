import { pick } from '@/tree-shaken/es-toolkit';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RoomAvatar } from '@/components/chat';
import { Badge, Icon, Text } from '@/components/ui';
import type { Room } from '@/contract/rooms';
import { useRoomState } from '@/lib/hooks/chat';
import { getRoomSummary } from '@/services/sync';
import { ListTimestamp } from '../components/ListTimestamp';
import { useRoomPreview } from './useRoomPreview';

function RoomTimestamp({ roomId }: { roomId: string }): ReactNode {
  const lastActivityAt = useRoomState(roomId, (state) => getRoomSummary(state).lastActivityAt);
  return lastActivityAt !== undefined && <ListTimestamp instant={lastActivityAt} />;
}

function RoomPreview({ room }: { room: Room }): ReactNode {
  const { text, color } = useRoomPreview(room);
  return (
    <Text variant="small" color={color} numberOfLines={1} style={styles.preview}>
      {text}
    </Text>
  );
}

function RoomBadges({ roomId, isMuted }: { roomId: string; isMuted?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { unreadCount = 0, mentionCount = 0 } =
    useRoomState(roomId, (state) => pick(getRoomSummary(state), ['unreadCount', 'mentionCount'])) ?? {};
  return (
    <>
      {mentionCount > 0 && <Icon name="at" size={18} color="accentText" label={t('chats.row.mentioned')} />}
      {unreadCount > 0 && (
        <Badge
          count={unreadCount}
          isMuted={isMuted}
          label={t('chats.row.unreadCount', { count: unreadCount })}
        />
      )}
    </>
  );
}

/** The time, the preview and the badges subscribe separately, so a message or a keystroke renders only them. */
export const RoomRowContent = memo(function RoomRowContent({
  room,
  title,
}: {
  room: Room;
  title: string;
}): ReactNode {
  const { t } = useTranslation();
  const membership = useRoomState(room.id, (state) => pick(state.membership, ['isFavorite', 'muted']));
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
          {membership?.isFavorite && (
            <Icon name="star" size={12} color="unreadCount" label={t('chats.details.favorite')} />
          )}
          {membership?.muted && (
            <Icon
              name="notifications-off"
              size={13}
              color="mutedText"
              label={t('chats.details.levels.muted')}
            />
          )}
          <RoomTimestamp roomId={room.id} />
        </View>
        <View style={styles.line}>
          <RoomPreview room={room} />
          <RoomBadges roomId={room.id} isMuted={membership?.muted} />
        </View>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  lines: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 22 },
  title: { flexShrink: 1 },
  preview: { flex: 1 },
});
