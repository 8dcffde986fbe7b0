import { useTranslation } from 'react-i18next';
import { addDays } from '@/contract/calendar-dates';
import type { OffHours } from '@/contract/notifications';
import { getLocalDate } from '@/contract/zoned-time';
import { useNow } from '@/lib/hooks/useNow';
import { formatDate, formatTime } from '@/lib/i18n';

/** Such as "tomorrow at 09:00", in the time zone of the member who is off. */
export function useReturnTime({ until, timeZone }: OffHours): string {
  const { t } = useTranslation();
  const today = getLocalDate(new Date(useNow()), timeZone);
  const date = getLocalDate(until, timeZone);
  const time = formatTime(until, timeZone);
  if (date === today) return t('notifications.todayAt', { time });
  if (date === addDays(today, 1)) return t('notifications.tomorrowAt', { time });
  return t('notifications.dateAt', { date: formatDate(date, 'weekdayMonthDay'), time });
}
