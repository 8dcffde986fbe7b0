import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import type { TeamMemberWeek } from '@/contract/attendance';
import { getWeekRange, listDates } from '@/contract/calendar-dates';
import { formatDate, formatDuration, formatNumber } from '@/lib/i18n';
import { radii, spacing, useTheme } from '@/theme';

function listWeekdayNames(weekDate: string): string[] {
  const { startDate, endDate } = getWeekRange(weekDate);
  return listDates(startDate, endDate).map((date) => formatDate(date, 'weekday'));
}

/** The column headings of `TeamHours`, whose own label names the weekdays for a screen reader. */
export function TeamHoursHeading({ weekDate }: { weekDate: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.columns, styles.heading, { backgroundColor: colors.panel }]}>
      {listWeekdayNames(weekDate).map((weekdayName) => (
        <Text key={weekdayName} variant="caption" color="mutedText" align="center" style={styles.day}>
          {weekdayName}
        </Text>
      ))}
      <Text variant="caption" color="mutedText" align="right" style={styles.total}>
        {t('attendance.weekTotal')}
      </Text>
    </View>
  );
}

/** A member's decimal hours on each day of the week, and their total. */
export function TeamHours({ row, weekDate }: { row: TeamMemberWeek; weekDate: string }): ReactNode {
  const { colors } = useTheme();
  const days = listWeekdayNames(weekDate).map((name, index) => ({
    name,
    minutes: row.dailyMinutes[index] ?? 0,
  }));
  const label = days.map(({ name, minutes }) => `${name} ${formatDuration(minutes)}`).join(', ');

  return (
    <View style={styles.columns}>
      <View role="img" aria-label={label} style={styles.columns}>
        {days.map(({ name, minutes }) => (
          <View
            key={name}
            style={[styles.day, styles.cell, minutes > 0 && { backgroundColor: colors.selection }]}
          >
            <Text variant="small" color={minutes > 0 ? 'text' : 'mutedText'}>
              {minutes > 0 ? formatNumber(minutes / 60) : '–'}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="small" weight="semibold" align="right" style={styles.total}>
        {formatDuration(row.workedMinutes)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  heading: {
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  day: { width: 42 },
  cell: { alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radii.sm },
  total: { width: 104 },
});
