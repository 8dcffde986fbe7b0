import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Panel } from '@/components/ui';
import { spacing } from '@/theme';
import { type Destination, getDestinationIcon } from '../destination';
import { useDestinations } from '../hooks/useDestinations';
import { DestinationBadge } from './DestinationBadge';

function useNoValueText(): undefined {
  return undefined;
}

function DestinationRow({ destination }: { destination: Destination }): ReactNode {
  const { t } = useTranslation();
  const { name, useValueText = useNoValueText } = destination;
  const valueText = useValueText();
  return (
    <ListRow
      icon={getDestinationIcon(destination)}
      title={t(`destinations.${name}`)}
      value={valueText}
      trailing={valueText === undefined && <DestinationBadge destination={destination} />}
      hasChevron
      onPress={() => router.navigate(`/${name}`)}
    />
  );
}

export function DestinationCard({ section }: { section: Destination['section'] }): ReactNode {
  const destinations = useDestinations(section);
  if (destinations.length === 0) return null;
  return (
    <Panel padding={spacing.xs}>
      {destinations.map((destination) => (
        <DestinationRow key={destination.name} destination={destination} />
      ))}
    </Panel>
  );
}
