import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './Overlay';

/** The web `Modal` provides the dialog role, Esc, a focus trap and focus restoration, and it stacks. */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}
