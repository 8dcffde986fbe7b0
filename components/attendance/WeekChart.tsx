import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import type { AttendanceDay } from '@/contract/attendance';
import { formatDate, formatDuration } from '@/lib/i18n';
import { spacing, useTheme } from '@/theme';

/** The scale is at least a long day, so that a short week has short bars. */
const MIN_SCALE_MINUTES = 9 * 60;
const MIN_BAR_HEIGHT = 3;

const CHART_SIZES = {
  small: { height: 48, barWidth: 14, weekdayStyle: 'weekdayInitial' },
  large: { height: 104, barWidth: 26, weekdayStyle: 'weekday' },
} as const;

export interface WeekChartProps {
  days: AttendanceDay[];
  todayDate: string;
  size: keyof typeof CHART_SIZES;
}

export function WeekChart({ days, todayDate, size }: WeekChartProps): ReactNode {
  const { colors } = useTheme();
  const { height, barWidth, weekdayStyle } = CHART_SIZES[size];
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map((day) => day.workedMinutes));
  const label = days
    .map((day) => `${formatDate(day.date, 'weekday')} ${formatDuration(day.workedMinutes)}`)
    .join(', ');

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {days.map(({ date, workedMinutes }) => (
        <View key={date} style={styles.column}>
          <View style={[styles.track, { height }]}>
            <LinearGradient
              colors={
                workedMinutes > 0 ? [colors.brandEnd, colors.brandStart] : [colors.divider, colors.divider]
              }
              style={{
                width: barWidth,
                height: Math.max(MIN_BAR_HEIGHT, (height * workedMinutes) / scaleMinutes),
                borderRadius: barWidth / 3,
              }}
            />
          </View>
          <Text
            variant="caption"
            color={date === todayDate ? 'text' : 'mutedText'}
            weight={date === todayDate ? 'bold' : 'regular'}
            numberOfLines={1}
          >
            {formatDate(date, weekdayStyle)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  track: { justifyContent: 'flex-end' },
});
