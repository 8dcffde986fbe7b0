import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TodayCard } from '@/components/attendance/TodayCard';
import { Header, Screen } from '@/components/layout';
import { DestinationCard } from '../components/DestinationCard';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('destinations.more')} leading="menu" />} isScrollable hasTabBar>
      <TodayCard />
      <DestinationCard section="tools" />
      <DestinationCard section="workspace" />
    </Screen>
  );
}
