import type { UseQueryResult } from '@tanstack/react-query';
import { useBundle } from '@/lib/hooks/useBundle';
import type * as ScreenBundle from './bundle';

export function useScreenBundle(): UseQueryResult<typeof ScreenBundle> {
  return useBundle('screens', () => import('./bundle'));
}
