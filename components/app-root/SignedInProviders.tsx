import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ChatServicesProvider } from '@/components/chat/ChatServicesProvider';
import { FileViewer } from '@/components/files/viewer/FileViewer';
import { PermissionPrompt } from '@/components/permissions/PermissionPrompt';
import { OverlayProvider } from '@/components/ui';
import { useChatServices } from '@/lib/hooks/chat';
import { useDepartmentTreeQuery } from '@/lib/hooks/query/departments';
import { useDirectoryQuery } from '@/lib/hooks/query/members';
import { useTodos } from '@/lib/hooks/query/todos';

function BackgroundQueries(): null {
  useDepartmentTreeQuery();
  useTodos('open');
  return null;
}

/**
 * Caches what must be readable offline, even if the member has never opened its screen.
 * Connecting invalidates every query, so only the directory, which Chats needs, is fetched before that.
 */
function OfflineDataSync(): ReactNode {
  const { socket } = useChatServices();
  const isConnected = useStore(socket.store, ({ status }) => status === 'connected');
  useDirectoryQuery();
  return isConnected && <BackgroundQueries />;
}

/** Mounted once for each signed-in member. `OverlayProvider` stays innermost, so sheets can read the others. */
export function SignedInProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <ChatServicesProvider>
      <OverlayProvider>
        <OfflineDataSync />
        {children}
        <FileViewer />
        <PermissionPrompt />
      </OverlayProvider>
    </ChatServicesProvider>
  );
}
