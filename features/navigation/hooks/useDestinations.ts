import { useCurrentMember } from '@/lib/hooks/useSession';
import type { Destination } from '../destination';
import { DESTINATIONS } from '../destinations';

/** The destinations of `section` that the signed-in member may open. */
export function useDestinations(section: Destination['section']): Destination[] {
  const isAdmin = useCurrentMember().role === 'admin';
  return DESTINATIONS.filter(
    (destination) => destination.section === section && (isAdmin || !destination.isAdminOnly),
  );
}
