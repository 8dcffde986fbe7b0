import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header, Screen } from '@/components/layout';
import { EmptyState, IconButton } from '@/components/ui';
import { getRoomPath } from '@/lib/chat';
import { useRoom } from '@/lib/hooks/chat';
import { spacing } from '@/theme';
import { AfterFirstSync } from '../components/AfterFirstSync';
import { RoomManagementPanel } from './RoomManagementPanel';
import { RoomMemberList } from './RoomMemberList';
import { RoomOptionsPanel } from './RoomOptionsPanel';
import { RoomProfile } from './RoomProfile';

export interface RoomDetailsPaneProps {
  roomId: string;
  /** Set for a side pane, which has Close instead of Back. */
  onClose?: () => void;
}

export function RoomDetailsPane({ roomId, onClose }: RoomDetailsPaneProps): ReactNode {
  const { t } = useTranslation();
  const room = useRoom(roomId);
  const header = (
    <Header
      title={t('chats.details.title')}
      leading={onClose ? undefined : 'back'}
      backHref={getRoomPath(roomId)}
      actions={onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
    />
  );

  return (
    <Screen header={header}>
      {room ? (
        <RoomMemberList room={room}>
          <View style={styles.sections}>
            <RoomProfile room={room} />
            <RoomOptionsPanel roomId={roomId} />
            {room.type !== 'direct' && <RoomManagementPanel room={room} />}
          </View>
        </RoomMemberList>
      ) : (
        <AfterFirstSync>
          <EmptyState icon="lock-closed-outline" title={t('chats.details.unavailable')} />
        </AfterFirstSync>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { gap: spacing.md, paddingBottom: spacing.md } });
