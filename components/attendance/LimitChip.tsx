import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '@/components/ui';
import type { AttendancePolicy } from '@/contract/attendance';
import { getLimitLevel } from '@/contract/attendance-hours';
import { formatDuration } from '@/lib/i18n';

export function LimitChip({
  weekMinutes,
  policy,
}: {
  weekMinutes: number;
  policy: AttendancePolicy;
}): ReactNode {
  const { t } = useTranslation();
  const level = getLimitLevel(weekMinutes, policy);
  if (level === 'within') return null;
  if (level === 'near') return <StatusChip label={t('attendance.nearLimit')} />;
  const limit = formatDuration(policy.weeklyLimitMinutes);
  return <StatusChip label={t('attendance.overLimit', { limit })} tone="warning" icon="warning-outline" />;
}
