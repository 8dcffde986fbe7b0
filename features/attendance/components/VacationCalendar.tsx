import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatVacation } from '@/components/attendance/attendance-text';
import { Panel, QueryState, SectionTitle } from '@/components/ui';
import { Calendar } from '@/components/ui/date/Calendar';
import type { DayHighlight } from '@/components/ui/date/DayCell';
import { addDays, containsDate, DATE_FORMAT, listDates } from '@/contract/calendar-dates';
import type { Vacation } from '@/contract/vacations';
import { useVacations } from '@/lib/hooks/query/attendance';
import { formatDate } from '@/lib/i18n';
import { spacing } from '@/theme';
import { VacationRow } from './VacationRow';

const LISTED_DAY_COUNT = 2 * 366;

function buildHighlights(vacations: Vacation[], dates: string[]): Record<string, DayHighlight> {
  const highlightByDate: Record<string, DayHighlight> = {};
  for (const date of dates) {
    const vacationsOnDate = vacations.filter((vacation) => containsDate(vacation, date));
    if (vacationsOnDate.length === 0) continue;
    highlightByDate[date] = {
      label: vacationsOnDate.map(formatVacation).join(', '),
      hasFirstHalf: vacationsOnDate.some(({ part }) => part !== 'pm'),
      hasSecondHalf: vacationsOnDate.some(({ part }) => part !== 'am'),
    };
  }
  return highlightByDate;
}

interface VacationCalendarProps {
  memberId: string;
  todayDate: string;
  onDatePress: (date: string) => void;
}

/** A month, above the list of the vacations from that month on. */
export function VacationCalendar({ memberId, todayDate, onDatePress }: VacationCalendarProps): ReactNode {
  const { t } = useTranslation();
  const [visibleDate, setVisibleDate] = useState(todayDate);
  const startDate = dayjs(visibleDate).startOf('month').format(DATE_FORMAT);
  const monthDates = listDates(startDate, dayjs(visibleDate).endOf('month').format(DATE_FORMAT));
  const vacationsQuery = useVacations(memberId, { startDate, endDate: addDays(startDate, LISTED_DAY_COUNT) });

  return (
    <>
      <Panel padding={spacing.sm}>
        <Calendar
          value={null}
          initialDate={todayDate}
          highlightByDate={buildHighlights(vacationsQuery.data ?? [], monthDates)}
          onChange={onDatePress}
          onMonthChange={setVisibleDate}
        />
      </Panel>
      <SectionTitle>
        {t('attendance.vacationsFrom', { month: formatDate(startDate, 'monthYear') })}
      </SectionTitle>
      <QueryState
        query={vacationsQuery}
        empty={{
          icon: 'sunny-outline',
          title: t('attendance.noVacations'),
          message: t('attendance.noVacationsHint'),
        }}
      >
        {(vacations) => (
          <Panel padding={spacing.xs}>
            {vacations.map((vacation) => (
              <VacationRow key={vacation.id} vacation={vacation} />
            ))}
          </Panel>
        )}
      </QueryState>
    </>
  );
}
