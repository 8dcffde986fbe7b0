import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import type { AttendanceToday } from '@/contract/attendance';
import { formatDuration } from '@/lib/i18n';
import { spacing } from '@/theme';
import { formatShift } from './attendance-text';

/** Today's total, beside the shifts that have a clock-out. `TodayHeading` names the one in progress. */
export function TodayHours({ today }: { today: AttendanceToday }): ReactNode {
  const { t } = useTranslation();
  const shiftTexts = today.shifts
    .filter((shift) => shift.clockOut)
    .map((shift) => formatShift(shift, today.timeZone));
  return (
    <View style={styles.row}>
      <View style={styles.total}>
        <Text variant="title">{formatDuration(today.workedMinutes)}</Text>
        <Text variant="caption" color="mutedText">
          {t('attendance.workedToday')}
        </Text>
      </View>
      <Text variant="small" color="mutedText" align="right">
        {shiftTexts.join('\n')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  total: { flex: 1 },
});
