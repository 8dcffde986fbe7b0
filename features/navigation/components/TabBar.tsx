import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Panel, Text } from '@/components/ui';
import { radii, spacing, useTheme } from '@/theme';
import { type Destination, getDestinationIcon } from '../destination';
import { TABS } from '../destinations';
import { DestinationBadge } from './DestinationBadge';
import { DestinationLink } from './DestinationLink';

function Tab({ destination, isSelected }: { destination: Destination; isSelected: boolean }): ReactNode {
  const { t } = useTranslation();
  const color = isSelected ? 'accentText' : 'mutedText';
  return (
    <DestinationLink destination={destination} isSelected={isSelected} style={styles.tab}>
      <Icon name={getDestinationIcon(destination, isSelected)} size={22} color={color} />
      <Text
        variant="caption"
        color={color}
        weight={isSelected ? 'semibold' : 'regular'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {t(`destinations.${destination.name}`)}
      </Text>
      <View style={styles.badge}>
        <DestinationBadge destination={destination} />
      </View>
    </DestinationLink>
  );
}

export function TabBar({ selectedName }: { selectedName: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <View style={[styles.container, { paddingBottom, backgroundColor: colors.backgroundBottom }]}>
      <Panel
        role="navigation"
        aria-label={t('navigation.mainMenu')}
        radius={radii.pill}
        padding={spacing.xs}
        style={styles.bar}
      >
        {TABS.map((destination) => (
          <Tab
            key={destination.name}
            destination={destination}
            isSelected={destination.name === selectedName}
          />
        ))}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  bar: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: 52, borderRadius: radii.pill },
  badge: { position: 'absolute', top: 0, left: '50%', marginLeft: spacing.sm },
});
