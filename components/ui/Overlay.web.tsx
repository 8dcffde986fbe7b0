import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './Overlay';

/**
 * A browser emulates mouse events when a touch ends. After a long press or a double tap they would land on the
 * overlay that the gesture opened, so they are dropped until the next real press. Returns the cleanup function.
 */
function blockEmulatedMouseEvents(): () => void {
  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };

  function blockEvent(event: MouseEvent): void {
    // A click from the keyboard has a `detail` of 0.
    if (event.detail === 0) return;
    event.preventDefault();
    event.stopPropagation();
  }

  window.addEventListener('mousedown', blockEvent, options);
  window.addEventListener('click', blockEvent, options);
  window.addEventListener('pointerdown', () => controller.abort(), options);
  return () => controller.abort();
}

/** The web `Modal` provides the dialog role, Esc, a focus trap and focus restoration, and it stacks. */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactNode {
  useLayoutEffect(blockEmulatedMouseEvents, []);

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
