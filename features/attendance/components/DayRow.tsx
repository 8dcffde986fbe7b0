import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatShift, formatVacation } from '@/components/attendance/attendance-text';
import { AttendanceStatusChip } from '@/components/attendance/AttendanceStatusChip';
import { type MenuAction, MenuButton, StatusChip, Text } from '@/components/ui';
import type { AttendanceDay, AttendanceToday } from '@/contract/attendance';
import { listShifts } from '@/contract/attendance-hours';
import type { EditableShift } from '@/lib/hooks/query/attendance';
import { formatDate, formatDuration } from '@/lib/i18n';
import { sizes, spacing, useTheme } from '@/theme';

function DayDetails({
  day: { records, vacations },
  timeZone,
}: {
  day: AttendanceDay;
  timeZone: string;
}): ReactNode {
  const { t } = useTranslation();
  const statusRecord = records.find(({ clockIn }) => clockIn === null);
  return (
    <View style={styles.details}>
      {listShifts(records).map((shift) => (
        <Text key={shift.id} variant="small" color="mutedText">
          {formatShift(shift, timeZone)}
        </Text>
      ))}
      {statusRecord && <AttendanceStatusChip status={statusRecord.status} />}
      {vacations.map((vacation) => (
        <StatusChip key={vacation.id} label={formatVacation(vacation)} tone="accent" />
      ))}
      {records.some((record) => record.isClockOutMissing) && (
        <StatusChip label={t('attendance.clockOutMissing')} tone="warning" />
      )}
      {records.some((record) => record.isCorrected) && <StatusChip label={t('attendance.corrected')} />}
      {[...records, ...vacations].some(({ source }) => source === 'api') && (
        <StatusChip label={t('attendance.sourceApi')} />
      )}
    </View>
  );
}

interface DayRowProps {
  memberId: string;
  day: AttendanceDay;
  today: AttendanceToday;
  onEditShift: (shift: EditableShift) => void;
}

export function DayRow({ memberId, day, today, onEditShift }: DayRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dateText = formatDate(day.date, 'weekdayMonthDay');
  const canCorrect = day.date <= today.date && day.records.every(({ source }) => source === 'app');
  const shiftActions = listShifts(day.records).map((shift): MenuAction => ({
    label: t('attendance.correctItem', { item: formatShift(shift, today.timeZone) }),
    icon: 'create-outline',
    onPress: () => onEditShift(shift),
  }));
  const addAction: MenuAction = {
    label: t('attendance.addShift'),
    icon: 'add',
    onPress: () => onEditShift({ memberId, date: day.date }),
  };

  return (
    <View style={[styles.row, { borderColor: colors.divider }]}>
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="label" color={day.date === today.date ? 'accentText' : 'text'}>
            {dateText}
          </Text>
          {day.workedMinutes > 0 && <Text variant="small">{formatDuration(day.workedMinutes)}</Text>}
        </View>
        <DayDetails day={day} timeZone={today.timeZone} />
      </View>
      <View style={styles.menu}>
        {canCorrect && (
          <MenuButton
            icon="create-outline"
            variant="plain"
            label={t('attendance.correctItem', { item: dateText })}
            title={dateText}
            actions={[...shiftActions, addAction]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 52,
    marginLeft: spacing.md,
    marginRight: spacing.xs,
    borderTopWidth: 1,
  },
  content: { flex: 1, gap: 2, paddingVertical: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  menu: { width: sizes.touchTarget },
});
