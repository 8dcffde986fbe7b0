import { onlineManager, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { i18n } from '@/lib/i18n';
import { showToast } from './Toast';

/** A reload ends a call and clears a form, so the member decides when it happens. */
function offerReload(): void {
  showToast(i18n.t('navigation.crashMessage'), {
    action: { label: i18n.t('navigation.reload'), onPress: () => void reloadAppAsync() },
  });
}

/**
 * Loads code on first use. Unlike `lazy`, a query can retry a failed download.
 * Expo moves a module that two bundles import into the first load, so only one `import()` may reach a large library.
 */
export function useBundle<Bundle>(name: string, importBundle: () => Promise<Bundle>): UseQueryResult<Bundle> {
  const query = useQuery({
    queryKey: ['bundles', name],
    queryFn: importBundle,
    staleTime: Infinity,
    gcTime: Infinity,
    // Spreading `query` would otherwise subscribe the caller to every property.
    notifyOnChangeProps: ['data', 'error'],
  });

  /** A server upgrade renames the bundles, and only a reload learns their new names. */
  async function retryDownload(): Promise<UseQueryResult<Bundle>> {
    const result = await query.refetch();
    if (result.isError && onlineManager.isOnline()) offerReload();
    return result;
  }

  return { ...query, refetch: retryDownload };
}
