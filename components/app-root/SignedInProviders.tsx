import type { ReactNode } from 'react';
import { ChatServicesProvider } from '@/components/chat/ChatServicesProvider';
import { FileViewer } from '@/components/files/viewer/FileViewer';
import { PermissionPrompt } from '@/components/permissions/PermissionPrompt';
import { OverlayProvider } from '@/components/ui';
import { useDepartmentTreeQuery } from '@/lib/hooks/query/departments';
import { useDirectoryQuery } from '@/lib/hooks/query/members';
import { useTodos } from '@/lib/hooks/query/todos';

/** Caches what must be readable offline, even if the member has never opened its screen. */
function OfflineDataSync(): null {
  useDirectoryQuery();
  useDepartmentTreeQuery();
  useTodos('open');
  return null;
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
