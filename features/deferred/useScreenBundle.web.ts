import type { UseQueryResult } from '@tanstack/react-query';
import { useBundle } from '@/components/ui/useBundle';
import type * as ScreenBundle from './bundle';

export function useScreenBundle(): UseQueryResult<typeof ScreenBundle> {
  return useBundle('screens', () => import('./bundle'));
}
