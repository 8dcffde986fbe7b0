import { type ReactNode, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Modal } from 'react-native';
import { isInputMethodKey } from '@/lib/input-method';
import type { OverlayProps } from './Overlay';
import { useIsOverlayCovered } from './overlay-stack';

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

function getFocusedElement(): HTMLElement | null {
  return document.activeElement as HTMLElement | null;
}

/** `Modal` restores the focus only if no field in it has `autoFocus`, so this does it for every overlay. */
function useFocusRestoration(): void {
  const [opener] = useState(getFocusedElement);
  const autoFocusedField = useRef<HTMLElement>(null);

  useLayoutEffect(() => {
    if (getFocusedElement() !== opener) autoFocusedField.current = getFocusedElement();
  }, [opener]);

  useEffect(() => {
    // A menu that closed as this overlay opened has just returned the focus to its own opener.
    autoFocusedField.current?.focus({ preventScroll: true });
    return () => opener?.focus({ preventScroll: true });
  }, [opener]);
}

/** `Modal` closes on the `keyup` of Esc, but only the `keydown` shows that an input method took the key. */
function useEscapeHandler(onEscape: () => void): () => void {
  const wasInputMethodKey = useRef(false);

  useEffect(() => {
    function recordKey(event: KeyboardEvent): void {
      wasInputMethodKey.current = isInputMethodKey(event);
    }
    // Text inputs stop the propagation of key events, so this listens in the capture phase.
    document.addEventListener('keydown', recordKey, true);
    return () => document.removeEventListener('keydown', recordKey, true);
  }, []);

  return () => {
    if (!wasInputMethodKey.current) onEscape();
  };
}

/** The web `Modal` provides the dialog role, Esc and a focus trap, and it stacks. */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactNode {
  // A covered `Modal` loses its dialog role but keeps `aria-modal`, which is invalid without that role.
  const isCovered = useIsOverlayCovered();
  const handleEscape = useEscapeHandler(onRequestClose);
  useLayoutEffect(blockEmulatedMouseEvents, []);
  useFocusRestoration();

  // The browser's Back button can leave the opening screen mounted, with its overlay above the next screen.
  useEffect(() => {
    window.addEventListener('popstate', onRequestClose);
    return () => window.removeEventListener('popstate', onRequestClose);
  }, [onRequestClose]);

  return (
    <Modal transparent aria-label={label} aria-hidden={isCovered} onRequestClose={handleEscape}>
      {children}
    </Modal>
  );
}
