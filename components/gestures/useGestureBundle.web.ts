import type { UseQueryResult } from '@tanstack/react-query';
import { useBundle } from '@/components/ui/useBundle';
import type * as GestureBundle from './bundle';

export function useGestureBundle(): UseQueryResult<typeof GestureBundle> {
  return useBundle('gestures', () => import('./bundle'));
}
