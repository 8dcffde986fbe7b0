import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getWeekRange, listDates } from '@/contract/calendar-dates';
import { formatDate } from '@/lib/i18n';
import { spacing } from '@/theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

/** The props that react-native-calendars passes to `customHeader`. `month` is an XDate. */
interface MonthHeaderProps {
  month: { toString: (format: string) => string };
  addMonth: (monthCount: number) => void;
}

export function MonthHeader({ month, addMonth }: MonthHeaderProps): ReactNode {
  const { t } = useTranslation();
  const date = month.toString('yyyy-MM-dd');
  const { startDate, endDate } = getWeekRange(date);
  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label={t('ui.previousMonth')}
          variant="plain"
          onPress={() => addMonth(-1)}
        />
        <Text variant="label" align="center" aria-live="polite" style={styles.cell}>
          {formatDate(date, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('ui.nextMonth')}
          variant="plain"
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {listDates(startDate, endDate).map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="mutedText"
            align="center"
            numberOfLines={1}
            style={styles.cell}
          >
            {formatDate(weekday, 'weekdayInitial')}
          </Text>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xs },
  cell: { flex: 1 },
});
