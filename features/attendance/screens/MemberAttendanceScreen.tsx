import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/layout';
import { QueryState } from '@/components/ui';
import { useAttendanceToday } from '@/lib/hooks/query/attendance';
import { useDisplayName } from '@/lib/hooks/query/members';
import { MissingClockOutBanner } from '../components/MissingClockOutBanner';
import { WeekHistory } from '../components/WeekHistory';

export function MemberAttendanceScreen(): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const name = useDisplayName(memberId);
  const todayQuery = useAttendanceToday(memberId);

  return (
    <Screen
      header={
        <Header title={name} subtitle={t('attendance.history')} leading="back" backHref="/attendance" />
      }
      isScrollable
    >
      <QueryState
        query={todayQuery}
        isEmpty={(today) => !today.canViewHistory}
        empty={{ icon: 'lock-closed-outline', title: t('errors.forbidden') }}
      >
        {(today) => (
          <>
            <MissingClockOutBanner today={today} />
            <WeekHistory memberId={memberId} today={today} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
