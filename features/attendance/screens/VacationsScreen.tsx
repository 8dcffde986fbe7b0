import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/layout';
import { IconButton, QueryState } from '@/components/ui';
import { useAttendanceToday } from '@/lib/hooks/query/attendance';
import { useCurrentMember } from '@/lib/hooks/useSession';
import { VacationCalendar } from '../components/VacationCalendar';
import { VacationSheet } from '../components/VacationSheet';

export function VacationsScreen(): ReactNode {
  const { t } = useTranslation();
  const memberId = useCurrentMember().id;
  const todayQuery = useAttendanceToday(memberId);
  const todayDate = todayQuery.data?.date;
  const [newVacationDate, setNewVacationDate] = useState<string | null>(null);
  const addButton = todayDate !== undefined && (
    <IconButton
      icon="add"
      label={t('attendance.addVacation')}
      onPress={() => setNewVacationDate(todayDate)}
    />
  );

  return (
    <Screen
      header={
        <Header title={t('attendance.vacations')} leading="back" backHref="/attendance" actions={addButton} />
      }
      isScrollable
    >
      <QueryState query={todayQuery}>
        {(today) => (
          <VacationCalendar memberId={memberId} todayDate={today.date} onDatePress={setNewVacationDate} />
        )}
      </QueryState>
      {newVacationDate !== null && (
        <VacationSheet initialDate={newVacationDate} onClose={() => setNewVacationDate(null)} />
      )}
    </Screen>
  );
}
