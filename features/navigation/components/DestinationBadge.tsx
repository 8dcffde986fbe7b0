import type { ReactNode } from 'react';
import { Badge } from '@/components/ui';
import type { Destination } from '../destination';

function LiveBadge({ useBadgeCount }: { useBadgeCount: () => number }): ReactNode {
  return <Badge count={useBadgeCount()} />;
}

export function DestinationBadge({ destination }: { destination: Destination }): ReactNode {
  return destination.useBadgeCount && <LiveBadge useBadgeCount={destination.useBadgeCount} />;
}
