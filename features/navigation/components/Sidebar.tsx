import { usePathname } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SidebarClock } from '@/components/attendance/SidebarClock';
import { Background } from '@/components/layout';
import { Divider, Panel, SectionTitle } from '@/components/ui';
import { spacing } from '@/theme';
import type { Destination } from '../destination';
import { useDestinations } from '../hooks/useDestinations';
import { AccountMenuButton } from './AccountMenuButton';
import { SidebarItem } from './SidebarItem';
import { SidebarSearch } from './SidebarSearch';

interface SidebarContentProps {
  hasLabels: boolean;
  selectedName?: string;
}

/** Memoised, because the drawer renders on every navigation, also from one room to another. */
const SidebarContent = memo(function SidebarContent({
  hasLabels,
  selectedName,
}: SidebarContentProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const mainDestinations = useDestinations('tabs');
  const moreDestinations = [...useDestinations('tools'), ...useDestinations('workspace')];

  function renderItem(destination: Destination): ReactNode {
    return (
      <SidebarItem
        key={destination.name}
        destination={destination}
        isSelected={destination.name === selectedName}
        hasLabel={hasLabels}
      />
    );
  }

  return (
    <Background style={{ paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left }}>
      <View style={styles.sidebar}>
        <Panel
          role="navigation"
          aria-label={t('navigation.mainMenu')}
          padding={spacing.sm}
          style={styles.panel}
        >
          <AccountMenuButton hasLabels={hasLabels} />
          <SidebarSearch hasLabel={hasLabels} />
          <ScrollView showsVerticalScrollIndicator={hasLabels}>
            {mainDestinations.map(renderItem)}
            <View style={styles.separator}>
              {hasLabels ? <SectionTitle>{t('destinations.more')}</SectionTitle> : <Divider />}
            </View>
            {moreDestinations.map(renderItem)}
          </ScrollView>
          <SidebarClock hasLabels={hasLabels} />
        </Panel>
      </View>
    </Background>
  );
});

export function Sidebar({ hasLabels }: { hasLabels: boolean }): ReactNode {
  const [, selectedName] = usePathname().split('/');
  return <SidebarContent hasLabels={hasLabels} selectedName={selectedName} />;
}

const styles = StyleSheet.create({
  sidebar: { flex: 1, paddingVertical: spacing.md, paddingLeft: spacing.md },
  panel: { flex: 1, gap: spacing.sm },
  separator: { paddingVertical: spacing.sm },
});
