import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/layout';
import { ListRow, Panel } from '@/components/ui';
import { spacing, useIsWide } from '@/theme';
import { ADMIN_SECTIONS } from '../admin-sections';

export function AdminMenu(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const pathname = usePathname();
  return (
    <Screen
      header={<Header title={t('destinations.admin')} leading="backOnPhone" backHref="/more" />}
      isScrollable
    >
      <Panel role="navigation" aria-label={t('destinations.admin')} padding={spacing.xs}>
        {ADMIN_SECTIONS.map(({ name, titleKey, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(titleKey)}
            hasChevron={!isWide}
            isSelected={isWide && pathname.startsWith(`/admin/${name}`)}
            onPress={() => router.navigate(`/admin/${name}`)}
          />
        ))}
      </Panel>
    </Screen>
  );
}
