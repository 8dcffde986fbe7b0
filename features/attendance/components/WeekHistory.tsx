import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LimitChip } from '@/components/attendance/LimitChip';
import { WeekChart } from '@/components/attendance/WeekChart';
import { Panel, QueryState, Text } from '@/components/ui';
import type { AttendanceToday } from '@/contract/attendance';
import { type EditableShift, useAttendanceWeek } from '@/lib/hooks/query/attendance';
import { formatDuration } from '@/lib/i18n';
import { formatTimeZone } from '@/lib/time-zones';
import { spacing } from '@/theme';
import { useWeekParam } from '../hooks/useWeekParam';
import { DayRow } from './DayRow';
import { ShiftSheet } from './ShiftSheet';
import { WeekNavigator } from './WeekNavigator';

export function WeekHistory({ memberId, today }: { memberId: string; today: AttendanceToday }): ReactNode {
  const { t } = useTranslation();
  const { weekDate, setWeekDate } = useWeekParam(today.date);
  const weekQuery = useAttendanceWeek(memberId, weekDate);
  const [editedShift, setEditedShift] = useState<EditableShift | null>(null);

  return (
    <Panel role="region" aria-label={t('attendance.history')} padding={spacing.xs} style={styles.panel}>
      <WeekNavigator weekDate={weekDate} todayDate={today.date} onChange={setWeekDate} />
      <QueryState query={weekQuery}>
        {({ days, workedMinutes, policy }) => (
          <>
            <View style={styles.section}>
              <View style={styles.totalRow}>
                <View>
                  <Text variant="title">{formatDuration(workedMinutes)}</Text>
                  <Text variant="caption" color="mutedText">
                    {t('attendance.ofLimit', { limit: formatDuration(policy.weeklyLimitMinutes) })}
                  </Text>
                </View>
                <LimitChip weekMinutes={workedMinutes} policy={policy} />
              </View>
              <WeekChart days={days} todayDate={today.date} size="large" />
            </View>
            {days.map((day) => (
              <DayRow
                key={day.date}
                memberId={memberId}
                day={day}
                today={today}
                onEditShift={setEditedShift}
              />
            ))}
            <Text variant="caption" color="mutedText" style={styles.section}>
              {t('attendance.timeZoneNote', { timeZone: formatTimeZone(today.timeZone) })}{' '}
              {policy.dailyBreakMinutes > 0 &&
                t('attendance.breakDeducted', { duration: formatDuration(policy.dailyBreakMinutes) })}
            </Text>
          </>
        )}
      </QueryState>
      {editedShift && (
        <ShiftSheet shift={editedShift} timeZone={today.timeZone} onClose={() => setEditedShift(null)} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // The height of an empty week, so that the screen keeps its scroll position while another week loads.
  panel: { minHeight: 680 },
  section: { gap: spacing.md, padding: spacing.md },
  totalRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
