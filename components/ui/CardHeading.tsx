import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface CardHeadingProps {
  icon: IconName;
  title: string;
  caption?: string;
  /** Greys out the icon and the title. */
  isInactive?: boolean;
  /** A status or an action at the end of the row. */
  children: ReactNode;
}

export function CardHeading({
  icon,
  title,
  caption,
  isInactive = false,
  children,
}: CardHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} tone={isInactive ? 'neutral' : 'accent'} />
      <View style={styles.texts}>
        <Text variant="label" color={isInactive ? 'mutedText' : 'text'}>
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="mutedText" numberOfLines={1}>
            {caption}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
