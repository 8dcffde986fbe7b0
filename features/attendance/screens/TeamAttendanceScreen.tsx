import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/layout';
import { QueryState } from '@/components/ui';
import { useAttendanceToday } from '@/lib/hooks/query/attendance';
import { useCurrentMember } from '@/lib/hooks/useSession';
import { TeamWeekView } from '../components/TeamWeekView';

export function TeamAttendanceScreen(): ReactNode {
  const { t } = useTranslation();
  const todayQuery = useAttendanceToday(useCurrentMember().id);

  return (
    <Screen header={<Header title={t('attendance.team')} leading="back" backHref="/attendance" />}>
      <QueryState
        query={todayQuery}
        isEmpty={(today) => !today.canViewTeam}
        empty={{ icon: 'lock-closed-outline', title: t('errors.forbidden') }}
      >
        {(today) => <TeamWeekView todayDate={today.date} />}
      </QueryState>
    </Screen>
  );
}
