import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { formatDate } from '@/lib/i18n';
import { applyOpacity, radii, sizes, useTheme } from '@/theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Tints a day, or half of it. `label` is added to the day's accessible name. */
export interface DayHighlight {
  label: string;
  hasFirstHalf: boolean;
  hasSecondHalf: boolean;
}

/** The props that react-native-calendars passes to `dayComponent`. */
interface DayCellProps {
  date?: DateData;
  state?: string;
  /** `selected` is an end of the selection, and `marked` is any day inside it. */
  marking?: { selected?: boolean; marked?: boolean; highlight?: DayHighlight };
  onPress?: (date: DateData) => void;
}

export function DayCell({ date, state, marking, onPress }: DayCellProps): ReactNode {
  const { colors } = useTheme();
  if (!date) return null;
  const highlight = marking?.highlight;
  const dateText = formatDate(date.dateString, 'fullDate');
  const halfStyle = [styles.half, { backgroundColor: applyOpacity(colors.accent, 0.4) }];
  return (
    <Touchable
      aria-label={highlight ? `${dateText}, ${highlight.label}` : dateText}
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
      {highlight?.hasFirstHalf && <View style={[halfStyle, styles.firstHalf]} />}
      {highlight?.hasSecondHalf && <View style={[halfStyle, styles.secondHalf]} />}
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
    overflow: 'hidden',
  },
  half: { position: 'absolute', top: 0, bottom: 0, width: '50%' },
  firstHalf: { left: 0 },
  secondHalf: { right: 0 },
});
