import type { ReactNode } from 'react';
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

export function Sidebar({ hasLabels }: { hasLabels: boolean }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const mainDestinations = useDestinations('tabs');
  const moreDestinations = [...useDestinations('tools'), ...useDestinations('workspace')];

  function renderItem(destination: Destination): ReactNode {
    return <SidebarItem key={destination.name} destination={destination} hasLabel={hasLabels} />;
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
}

const styles = StyleSheet.create({
  sidebar: { flex: 1, paddingVertical: spacing.md, paddingLeft: spacing.md },
  panel: { flex: 1, gap: spacing.sm },
  separator: { paddingVertical: spacing.sm },
});
