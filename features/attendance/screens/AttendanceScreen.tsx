import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/layout';
import { ListRow, Panel, QueryState } from '@/components/ui';
import { useAttendanceToday } from '@/lib/hooks/query/attendance';
import { useCurrentMember } from '@/lib/hooks/useSession';
import { spacing } from '@/theme';
import { ClockPanel } from '../components/ClockPanel';
import { MissingClockOutBanner } from '../components/MissingClockOutBanner';
import { WeekHistory } from '../components/WeekHistory';

export function AttendanceScreen(): ReactNode {
  const { t } = useTranslation();
  const memberId = useCurrentMember().id;
  const todayQuery = useAttendanceToday(memberId);

  return (
    <Screen
      header={<Header title={t('destinations.attendance')} leading="backOnPhone" backHref="/more" />}
      isScrollable
    >
      <QueryState query={todayQuery}>
        {(today) => (
          <>
            <MissingClockOutBanner today={today} />
            <ClockPanel today={today} />
            <Panel padding={spacing.xs}>
              <ListRow
                icon="sunny-outline"
                title={t('attendance.vacations')}
                hasChevron
                onPress={() => router.push('/attendance/vacations')}
              />
              {today.canViewTeam && (
                <ListRow
                  icon="people-outline"
                  title={t('attendance.team')}
                  hasChevron
                  onPress={() => router.push('/attendance/team')}
                />
              )}
            </Panel>
            <WeekHistory memberId={memberId} today={today} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
