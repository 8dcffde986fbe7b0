import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Panel } from '@/components/ui';
import { spacing } from '@/theme';
import { type Destination, getDestinationIcon } from '../destination';
import { useDestinations } from '../hooks/useDestinations';
import { DestinationBadge } from './DestinationBadge';

export function DestinationCard({ section }: { section: Destination['section'] }): ReactNode {
  const { t } = useTranslation();
  const destinations = useDestinations(section);
  if (destinations.length === 0) return null;
  return (
    <Panel padding={spacing.xs}>
      {destinations.map((destination) => (
        <ListRow
          key={destination.name}
          icon={getDestinationIcon(destination)}
          title={t(`destinations.${destination.name}`)}
          trailing={<DestinationBadge destination={destination} />}
          hasChevron
          onPress={() => router.navigate(`/${destination.name}`)}
        />
      ))}
    </Panel>
  );
}
