import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { useAttendanceToday } from '@/lib/hooks/query/attendance';
import { useCurrentMember } from '@/lib/hooks/useSession';
import { formatTime } from '@/lib/i18n';
import { spacing } from '@/theme';
import { AttendanceStatusChip } from './AttendanceStatusChip';
import { ClockButton } from './ClockButton';

/** Events report every change except that of the date. The sidebar is always mounted, so it polls rarely. */
const REFETCH_INTERVAL_MS = 30 * 60_000;

export function SidebarClock({ hasLabels }: { hasLabels: boolean }): ReactNode {
  const { t } = useTranslation();
  const { data: today } = useAttendanceToday(useCurrentMember().id, REFETCH_INTERVAL_MS);
  if (!today) return null;

  const { status, currentShift, timeZone, isManagedByApi } = today;
  return (
    <View style={[styles.clock, !hasLabels && styles.centered]}>
      {hasLabels && (
        <View style={styles.status}>
          <AttendanceStatusChip status={status} />
          {currentShift && (
            <Text variant="caption" color="mutedText">
              {t('attendance.since', { time: formatTime(currentShift.clockIn, timeZone) })}
            </Text>
          )}
        </View>
      )}
      {!isManagedByApi && (
        <ClockButton action={currentShift ? 'out' : 'in'} variant="secondary" hasLabel={hasLabels} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { gap: spacing.sm },
  centered: { alignItems: 'center' },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
});
