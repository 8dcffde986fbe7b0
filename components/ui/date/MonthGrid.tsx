import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { listDates } from '@/contract/calendar-dates';
import { mapValues, merge } from '@/tree-shaken/es-toolkit';
import { DayCell, type DayHighlight } from './DayCell';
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
  /** A date in the month to show first when there is no `value`. */
  initialDate?: string;
  highlightByDate?: Record<string, DayHighlight>;
  onChange: (date: string) => void;
  /** Receives a date in the month that became visible. */
  onMonthChange?: (date: string) => void;
}

export function MonthGrid({
  value,
  rangeEnd,
  minDate,
  maxDate,
  initialDate,
  highlightByDate = {},
  onChange,
  onMonthChange,
}: CalendarProps): ReactNode {
  const selectedDates = value ? listDates(value, rangeEnd ?? value) : [];
  const selectionMarks = Object.fromEntries(
    selectedDates.map((date) => [date, { marked: true, selected: date === value || date === rangeEnd }]),
  );
  const highlightMarks = mapValues(highlightByDate, (highlight) => ({ highlight }));
  return (
    <Calendar
      current={value || initialDate || minDate}
      minDate={minDate}
      maxDate={maxDate}
      markedDates={merge(selectionMarks, highlightMarks)}
      firstDay={MONDAY}
      hideExtraDays
      customHeader={MonthHeader}
      dayComponent={DayCell}
      onDayPress={(day) => onChange(day.dateString)}
      onMonthChange={(month) => onMonthChange?.(month.dateString)}
      theme={THEME}
      style={styles.calendar}
    />
  );
}

// The height fits six weeks, so the month buttons stay in one position.
const styles = StyleSheet.create({ calendar: { minHeight: 344, paddingLeft: 0, paddingRight: 0 } });
