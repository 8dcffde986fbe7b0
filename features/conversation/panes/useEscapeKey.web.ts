import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import useLatestCallback from 'use-latest-callback';

/** Calls `onEscape` for an Esc on the focused screen, unless a dialog or a composer with text has the focus. */
export function useEscapeKey(onEscape: () => void): void {
  const handleKeyDown = useLatestCallback(({ key, target }: KeyboardEvent) => {
    const isTyping = target instanceof HTMLTextAreaElement && target.value !== '';
    if (key === 'Escape' && !isTyping && !document.querySelector('[aria-modal]')) onEscape();
  });

  useFocusEffect(
    useCallback(() => {
      // Text inputs stop the propagation of key events, so this listens in the capture phase.
      document.addEventListener('keydown', handleKeyDown, true);
      return () => document.removeEventListener('keydown', handleKeyDown, true);
    }, [handleKeyDown]),
  );
}
