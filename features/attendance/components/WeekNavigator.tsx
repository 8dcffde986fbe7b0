import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDateRange } from '@/components/attendance/attendance-text';
import { Button, IconButton, Sheet } from '@/components/ui';
import { Calendar } from '@/components/ui/date/Calendar';
import { addDays, DAYS_PER_WEEK, getWeekRange } from '@/contract/calendar-dates';

interface WeekNavigatorProps {
  weekDate: string;
  todayDate: string;
  onChange: (weekDate: string) => void;
}

export function WeekNavigator({ weekDate, todayDate, onChange }: WeekNavigatorProps): ReactNode {
  const { t } = useTranslation();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const week = getWeekRange(weekDate);

  function handleDateChange(date: string): void {
    setIsCalendarOpen(false);
    onChange(date);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={t('attendance.previousWeek')}
        variant="plain"
        onPress={() => onChange(addDays(week.startDate, -DAYS_PER_WEEK))}
      />
      <Button
        label={formatDateRange(week)}
        accessibilityHint={t('attendance.chooseWeek')}
        variant="text"
        onPress={() => setIsCalendarOpen(true)}
        style={styles.range}
      />
      <IconButton
        icon="chevron-forward"
        label={t('attendance.nextWeek')}
        variant="plain"
        onPress={() => onChange(addDays(week.startDate, DAYS_PER_WEEK))}
      />
      <Sheet
        title={t('attendance.chooseWeek')}
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
      >
        <Calendar value={week.startDate} rangeEnd={week.endDate} onChange={handleDateChange} />
        <Button label={t('common.today')} variant="secondary" onPress={() => handleDateChange(todayDate)} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, range: { flex: 1 } });
