import type { ReactNode } from 'react';
import { ChatServicesProvider } from '@/components/chat/ChatServicesProvider';
import { FileViewer } from '@/components/files/viewer/FileViewer';
import { PermissionPrompt } from '@/components/permissions/PermissionPrompt';
import { OverlayProvider } from '@/components/ui';
import { useDirectoryQuery } from '@/lib/hooks/query/members';

function DirectorySync(): null {
  useDirectoryQuery();
  return null;
}

/** Mounted once for each signed-in member. `OverlayProvider` stays innermost, so sheets can read the others. */
export function SignedInProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <ChatServicesProvider>
      <OverlayProvider>
        <DirectorySync />
        {children}
        <FileViewer />
        <PermissionPrompt />
      </OverlayProvider>
    </ChatServicesProvider>
  );
}
