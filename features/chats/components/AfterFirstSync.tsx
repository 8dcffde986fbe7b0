import type { ReactNode } from 'react';
import { ErrorState, LoadingState } from '@/components/ui';
import { useChatServices, useSyncState, useSyncStatus } from '@/lib/hooks/chat';
import { useIsOnline } from '@/lib/hooks/useIsOnline';

/** Withholds an empty state until the server confirms it or, without the server, a cache supports it. */
export function AfterFirstSync({ children }: { children: ReactNode }): ReactNode {
  const { resumeServices } = useChatServices();
  const status = useSyncStatus();
  const hasCachedRooms = useSyncState(({ rooms }) => Object.keys(rooms).length > 0);
  const isOnline = useIsOnline();

  if (status === 'restoring' || (status === 'cached' && isOnline)) return <LoadingState />;
  return status === 'synced' || hasCachedRooms ? children : <ErrorState onRetry={resumeServices} />;
}
