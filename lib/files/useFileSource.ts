import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { type FileVariant, getFileUrl } from '@/api/files/files.api';
import { session } from '@/api/session';

/** Below the 30 s of validity that `getAccessToken` guarantees. */
const TOKEN_STALE_TIME_MS = 20_000;

export type FileSource = { uri: string; cacheKey?: string; headers?: Record<string, string> };

/** An authenticated source for an image or a player. `null` without a `fileId`, and until a token is known. */
export function useFileSource(fileId: string | null | undefined, variant: FileVariant): FileSource | null {
  const { data: accessToken, isPending } = useQuery({
    queryKey: ['file-access-token'],
    queryFn: session.getAccessToken,
    enabled: Boolean(fileId),
    staleTime: TOKEN_STALE_TIME_MS,
    retry: false,
  });
  return useMemo(() => {
    if (!fileId || isPending) return null;
    // Offline there may be no token, but `cacheKey` still finds the image in the disk cache.
    const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : undefined;
    return { uri: getFileUrl(fileId, variant), cacheKey: `${fileId}/${variant}`, headers };
  }, [accessToken, fileId, isPending, variant]);
}
