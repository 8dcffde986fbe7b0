import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '@/components/ui';
import type { OffHours } from '@/contract/notifications';
import { useReturnTime } from './useReturnTime';

export interface PeerOffHoursBannerProps {
  offHours: OffHours;
  onNotifyAnyway: () => void;
  style?: StyleProp<ViewStyle>;
}

export function PeerOffHoursBanner({ offHours, onNotifyAnyway, style }: PeerOffHoursBannerProps): ReactNode {
  const { t } = useTranslation();
  const returnTime = useReturnTime(offHours);
  return (
    <Banner
      icon={offHours.reason === 'vacation' ? 'airplane' : 'moon'}
      message={t('notifications.peerOff', { status: t(`notifications.${offHours.reason}`), returnTime })}
      action={{ label: t('notifications.notifyAnyway'), onPress: onNotifyAnyway }}
      style={style}
    />
  );
}
