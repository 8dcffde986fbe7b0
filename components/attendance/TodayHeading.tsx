import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import type { AttendanceToday } from '@/contract/attendance';
import { formatTime } from '@/lib/i18n';
import { spacing } from '@/theme';
import { AttendanceStatusChip } from './AttendanceStatusChip';

export function TodayHeading({
  today: { currentShift, timeZone, status },
}: {
  today: AttendanceToday;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Text variant="label" style={styles.title}>
        {t('common.today')}
        {currentShift && ` · ${t('attendance.since', { time: formatTime(currentShift.clockIn, timeZone) })}`}
      </Text>
      <AttendanceStatusChip status={status} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
