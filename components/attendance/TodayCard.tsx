import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel, QueryState, Text } from '@/components/ui';
import { useAttendanceToday, useAttendanceWeek } from '@/lib/hooks/query/attendance';
import { useCurrentMember } from '@/lib/hooks/useSession';
import { formatDuration } from '@/lib/i18n';
import { spacing } from '@/theme';
import { ClockButton } from './ClockButton';
import { LimitChip } from './LimitChip';
import { TodayHeading } from './TodayHeading';
import { WeekChart } from './WeekChart';

function WeekSummary({ memberId, todayDate }: { memberId: string; todayDate: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryState query={useAttendanceWeek(memberId, todayDate)}>
      {({ days, workedMinutes, policy }) => (
        <View style={styles.week}>
          <View style={styles.total}>
            <LimitChip weekMinutes={workedMinutes} policy={policy} />
            <Text variant="title">{formatDuration(workedMinutes)}</Text>
            <Text variant="caption" color="mutedText">
              {t('attendance.thisWeekOfLimit', { limit: formatDuration(policy.weeklyLimitMinutes) })}
            </Text>
          </View>
          <View style={styles.chart}>
            <WeekChart days={days} todayDate={todayDate} size="small" />
          </View>
        </View>
      )}
    </QueryState>
  );
}

export function TodayCard(): ReactNode {
  const { t } = useTranslation();
  const memberId = useCurrentMember().id;
  const todayQuery = useAttendanceToday(memberId);
  return (
    <Panel style={styles.card}>
      <QueryState query={todayQuery}>
        {(today) => (
          <>
            <TodayHeading today={today} />
            <WeekSummary memberId={memberId} todayDate={today.date} />
            {today.isManagedByApi ? (
              <Text variant="small" color="mutedText">
                {t('attendance.managedByApi')}
              </Text>
            ) : (
              <ClockButton action={today.currentShift ? 'out' : 'in'} />
            )}
          </>
        )}
      </QueryState>
    </Panel>
  );
}

const styles = StyleSheet.create({
  // The loaded height, so that the rows below do not move when the data arrives.
  card: { minHeight: 196, gap: spacing.md, justifyContent: 'space-between' },
  // The chart moves below a total that is too long to share its row.
  week: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.sm },
  total: { minWidth: '50%', maxWidth: '100%', alignItems: 'flex-start' },
  chart: { flexBasis: 140, flexGrow: 1 },
});
