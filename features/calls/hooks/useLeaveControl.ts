import { useTranslation } from 'react-i18next';
import type { ControlButtonProps } from '../components/ControlButton';
import { useCallController } from './useCallController';

/** Ionicons has no hang-up icon, so the round button turns its handset face down. */
const HANG_UP_STYLE = { transform: [{ rotate: '135deg' }] };

export function useLeaveControl(): ControlButtonProps {
  const { t } = useTranslation();
  const { leaveCall } = useCallController();
  return {
    icon: 'call',
    label: t('calls.leave'),
    variant: 'danger',
    onPress: leaveCall,
    style: HANG_UP_STYLE,
  };
}
