import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps, IconButton, type IconName } from '@/components/ui';
import type { ClockAction } from '@/contract/attendance';
import { useClockAction } from '@/lib/hooks/query/attendance';
import { useIsOnline } from '@/lib/hooks/useIsOnline';

const ICON_BY_ACTION: Record<ClockAction, IconName> = {
  in: 'play-circle-outline',
  out: 'stop-circle-outline',
  away: 'pause-circle-outline',
  back: 'play-circle-outline',
};

export interface ClockButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  action: ClockAction;
  hasLabel?: boolean;
}

/** Disabled offline, because the server's clock records the time. */
export function ClockButton({ action, hasLabel = true, variant, style }: ClockButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate: recordClockAction, isPending } = useClockAction();
  const props = { label: t(`attendance.action_${action}`), onPress: () => recordClockAction(action), style };

  if (!hasLabel)
    return <IconButton {...props} icon={ICON_BY_ACTION[action]} disabled={!isOnline || isPending} />;
  return <Button {...props} variant={variant} disabled={!isOnline} isLoading={isPending} />;
}
