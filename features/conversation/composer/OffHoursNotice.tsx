import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PeerOffHoursBanner } from '@/components/notifications/PeerOffHoursBanner';
import { ActionMenu, Banner } from '@/components/ui';
import type { OffHours } from '@/contract/notifications';
import { usePeerOffHours } from '@/lib/hooks/query/notifications';
import { spacing } from '@/theme';
import { useUrgentMessage } from './useUrgentMessage';

function ActiveNotice({ roomId, offHours }: { roomId: string; offHours: OffHours }): ReactNode {
  const { t } = useTranslation();
  const { isNextUrgent, setIsNextUrgent, makeLastUrgent } = useUrgentMessage(roomId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const makeNextUrgent = (): void => setIsNextUrgent(true);

  if (isNextUrgent) {
    return (
      <Banner
        icon="notifications"
        tone="warning"
        message={t('notifications.nextIsUrgent')}
        action={{ label: t('common.cancel'), onPress: () => setIsNextUrgent(false) }}
        style={styles.banner}
      />
    );
  }
  return (
    <>
      <PeerOffHoursBanner
        offHours={offHours}
        onNotifyAnyway={makeLastUrgent ? () => setIsMenuOpen(true) : makeNextUrgent}
        style={styles.banner}
      />
      {isMenuOpen && (
        <ActionMenu
          title={t('notifications.notifyAnyway')}
          actions={[
            makeLastUrgent !== undefined && {
              icon: 'chatbubble-outline',
              label: t('notifications.forLastMessage'),
              onPress: makeLastUrgent,
            },
            { icon: 'create-outline', label: t('notifications.forNextMessage'), onPress: makeNextUrgent },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

/** In a direct chat, shows the sender that the other member's notifications are held. */
export function OffHoursNotice({ roomId }: { roomId: string }): ReactNode {
  const offHours = usePeerOffHours(roomId);
  return offHours && <ActiveNotice key={roomId} roomId={roomId} offHours={offHours} />;
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.sm } });
