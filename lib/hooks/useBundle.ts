import { useQuery, type UseQueryResult } from '@tanstack/react-query';

/**
 * Loads code on first use. Unlike `lazy`, a query can retry a failed download.
 * Expo moves a module that two bundles import into the first load, so only one `import()` may reach a large library.
 */
export function useBundle<Bundle>(name: string, importBundle: () => Promise<Bundle>): UseQueryResult<Bundle> {
  return useQuery({
    queryKey: ['bundles', name],
    queryFn: importBundle,
    staleTime: Infinity,
    gcTime: Infinity,
  });
}
