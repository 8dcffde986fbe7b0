import type { UseQueryResult } from '@tanstack/react-query';
import { useBundle } from '@/lib/hooks/useBundle';
import type * as GestureBundle from './bundle';

export function useGestureBundle(): UseQueryResult<typeof GestureBundle> {
  return useBundle('gestures', () => import('./bundle'));
}
