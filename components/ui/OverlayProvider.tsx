import { PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ConfirmDialog } from './ConfirmDialog';
import { useOverlayStack } from './overlay-stack';
import { ToastHost } from './Toast';

/** Hosts sheets, the confirm dialog and toasts. Mount it below every provider that sheet content reads. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  // Browsers honour `aria-modal`.
  const isCovered = useOverlayStack(({ ids }) => Platform.OS !== 'web' && ids.length > 0);
  return (
    <ToastHost>
      <PortalProvider>
        <View aria-hidden={isCovered} collapsable={false} style={styles.app}>
          {children}
        </View>
        <ConfirmDialog />
      </PortalProvider>
    </ToastHost>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
