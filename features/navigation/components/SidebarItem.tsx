import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile, Text } from '@/components/ui';
import { radii, sizes, spacing } from '@/theme';
import { type Destination, getDestinationIcon } from '../destination';
import { DestinationBadge } from './DestinationBadge';
import { DestinationLink } from './DestinationLink';

export interface SidebarItemProps {
  destination: Destination;
  isSelected: boolean;
  hasLabel: boolean;
}

export function SidebarItem({ destination, isSelected, hasLabel }: SidebarItemProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`destinations.${destination.name}`);
  return (
    <DestinationLink
      destination={destination}
      isSelected={isSelected}
      label={hasLabel ? undefined : label}
      style={styles.item}
    >
      <IconTile icon={getDestinationIcon(destination, isSelected)} size={32} />
      {hasLabel && (
        <Text weight={isSelected ? 'semibold' : 'regular'} numberOfLines={2} style={styles.label}>
          {label}
        </Text>
      )}
      <View style={!hasLabel && styles.cornerBadge}>
        <DestinationBadge destination={destination} />
      </View>
    </DestinationLink>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.bubble,
  },
  label: { flex: 1, marginLeft: spacing.md },
  cornerBadge: { position: 'absolute', top: 0, right: 0 },
});
