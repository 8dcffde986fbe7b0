import { PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { ConfirmDialog } from './ConfirmDialog';
import { ToastHost } from './Toast';

/** Hosts sheets, the confirm dialog and toasts. Mount it below every provider that sheet content reads. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <ToastHost>
      <PortalProvider>
        {children}
        <ConfirmDialog />
      </PortalProvider>
    </ToastHost>
  );
}
