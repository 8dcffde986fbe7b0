import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow, Panel, QueryState } from '@/components/ui';
import { useAttendanceToday } from '@/lib/hooks/query/attendance';
import { spacing } from '@/theme';
import { compact } from '@/tree-shaken/es-toolkit';
import { formatDateRange, formatVacation, formatVacationKind } from './attendance-text';
import { TodayHeading } from './TodayHeading';
import { TodayHours } from './TodayHours';

export function ProfileAttendance({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const todayQuery = useAttendanceToday(memberId);
  return (
    <Panel role="region" aria-label={t('destinations.attendance')} padding={spacing.xs}>
      <QueryState query={todayQuery}>
        {(today) => (
          <>
            <View style={styles.summary}>
              <TodayHeading today={today} />
              {today.shifts.length > 0 && <TodayHours today={today} />}
            </View>
            {today.vacations.map((vacation) => (
              <ListRow
                key={vacation.id}
                icon="sunny-outline"
                title={formatVacation({ ...vacation, kind: null })}
                subtitle={compact([
                  formatDateRange(vacation),
                  vacation.kind && formatVacationKind(vacation.kind),
                ]).join('\n')}
              />
            ))}
            {today.canViewHistory && (
              <ListRow
                icon="bar-chart-outline"
                title={t('attendance.history')}
                hasChevron
                onPress={() => router.push(`/attendance/${memberId}`)}
              />
            )}
          </>
        )}
      </QueryState>
    </Panel>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.sm, padding: spacing.md } });
