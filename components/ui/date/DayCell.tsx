import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { formatDate } from '@/lib/i18n';
import { radii, sizes, useTheme } from '@/theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The props that react-native-calendars passes to `dayComponent`. */
interface DayCellProps {
  date?: DateData;
  state?: string;
  /** `selected` is an end of the selection, and `marked` is any day inside it. */
  marking?: { selected?: boolean; marked?: boolean };
  onPress?: (date: DateData) => void;
}

export function DayCell({ date, state, marking, onPress }: DayCellProps): ReactNode {
  const { colors } = useTheme();
  if (!date) return null;
  return (
    <Touchable
      aria-label={formatDate(date.dateString, 'fullDate')}
      accessibilityState={{ selected: marking?.marked }}
      disabled={state === 'disabled'}
      isFilled={marking?.selected}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        state === 'today' && { borderWidth: 1, borderColor: colors.accentText },
        marking?.marked && { backgroundColor: marking.selected ? colors.accent : colors.selection },
      ]}
    >
      <Text color={marking?.selected ? 'onAccent' : 'text'}>{date.day}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
