import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { listDates } from '@/contract/calendar-dates';
import { DayCell } from './DayCell';
import { MonthHeader } from './MonthHeader';

const MONDAY = 1;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

/** Every date is a Gregorian `YYYY-MM-DD`, whichever calendar the language displays. */
export interface CalendarProps {
  value: string | null | undefined;
  /** Highlights the range from `value` to this date. */
  rangeEnd?: string | null;
  minDate?: string;
  maxDate?: string;
  onChange: (date: string) => void;
}

export function MonthGrid({ value, rangeEnd, minDate, maxDate, onChange }: CalendarProps): ReactNode {
  const selectedDates = value ? listDates(value, rangeEnd ?? value) : [];
  const markedDates = Object.fromEntries(
    selectedDates.map((date) => [date, { marked: true, selected: date === value || date === rangeEnd }]),
  );
  return (
    <Calendar
      current={value || minDate}
      minDate={minDate}
      maxDate={maxDate}
      markedDates={markedDates}
      firstDay={MONDAY}
      hideExtraDays
      customHeader={MonthHeader}
      dayComponent={DayCell}
      onDayPress={(day) => onChange(day.dateString)}
      theme={THEME}
      style={styles.calendar}
    />
  );
}

// The height fits six weeks, so the month buttons stay in one position.
const styles = StyleSheet.create({ calendar: { minHeight: 344, paddingLeft: 0, paddingRight: 0 } });
