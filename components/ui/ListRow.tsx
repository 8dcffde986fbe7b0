import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'isFilled'> {
  title: string;
  subtitle?: string | null;
  /** Shown in a tile. Use `leading` for anything else, such as an avatar. */
  icon?: IconName;
  leading?: ReactNode;
  /** Short muted text at the end of the row. */
  value?: string | null;
  /** Static content inside the pressable area, such as a chip. */
  trailing?: ReactNode;
  /** Buttons beside the pressable area, since controls must not nest. */
  actions?: ReactNode;
  /** Keeps the title and the subtitle to one line each, for lists of text that members wrote. */
  isTruncated?: boolean;
  hasChevron?: boolean;
  isSelected?: boolean;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  actions,
  isTruncated = false,
  hasChevron = false,
  isSelected = false,
  isDestructive = false,
  style,
  ...props
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const rowStyle = [
    styles.row,
    isSelected && { backgroundColor: colors.selection },
    Boolean(actions) && styles.fill,
    style,
  ];
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} /> : leading}
      <View style={styles.fill}>
        <Text
          variant="label"
          color={isDestructive ? 'dangerText' : 'text'}
          numberOfLines={isTruncated ? 1 : 2}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="mutedText" numberOfLines={isTruncated ? 1 : 3}>
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text variant="caption" color="mutedText" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={16} color="mutedText" />}
    </>
  );
  const row = props.onPress ? (
    <Touchable {...props} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View testID={props.testID} style={rowStyle}>
      {content}
    </View>
  );

  if (!actions) return row;
  return (
    <View style={styles.rowWithActions}>
      {row}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.bubble,
  },
  rowWithActions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.xs },
  fill: { flex: 1 },
  value: { maxWidth: '40%' },
});
