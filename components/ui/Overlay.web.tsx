import { useEffect, type ReactNode } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './Overlay';

/** The web `Modal` provides the dialog role, Esc, a focus trap and focus restoration, and it stacks. */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactNode {
  // The browser's Back button can leave the opening screen mounted, with its overlay above the next screen.
  useEffect(() => {
    window.addEventListener('popstate', onRequestClose);
    return () => window.removeEventListener('popstate', onRequestClose);
  }, [onRequestClose]);

  return (
    <Modal transparent aria-label={label} onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}
