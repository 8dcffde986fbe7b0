import { Link } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Touchable } from '@/components/ui';
import { getTooltipProps } from '@/components/ui/desktop-props';
import { useTheme } from '@/theme';
import type { Destination } from '../destination';

export interface DestinationLinkProps {
  destination: Destination;
  isSelected: boolean;
  /** The accessible name and tooltip, for a link that shows no text. */
  label?: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A highlighted link. On the web it is a real anchor, so it also opens in a new tab. */
export function DestinationLink({
  destination,
  isSelected,
  label,
  style,
  children,
}: DestinationLinkProps): ReactNode {
  const { colors } = useTheme();
  // ARIA allows `aria-selected` on no link, and phones have no `aria-current`.
  const selectionProps = Platform.OS === 'web' ? { 'aria-current': 'page' } : { 'aria-selected': true };
  return (
    <Link href={`/${destination.name}`} asChild>
      <Touchable
        {...(isSelected && selectionProps)}
        {...(label ? getTooltipProps(label) : null)}
        aria-label={label}
        style={StyleSheet.flatten([style, isSelected && { backgroundColor: colors.selection }])}
      >
        {children}
      </Touchable>
    </Link>
  );
}
