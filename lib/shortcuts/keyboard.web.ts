import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { isInputMethodKey } from '@/lib/input-method';
import { compact } from '@/tree-shaken/es-toolkit';
import { matchesShortcut, type ShortcutName, SHORTCUTS } from './shortcuts';

export const HAS_SHORTCUTS: boolean = true;

const IS_MAC = navigator.userAgent.includes('Mac');

/** The keys of a shortcut as this computer labels them, such as `['Ctrl', 'K']`. */
export function listShortcutKeys(name: ShortcutName): string[] {
  const { hasCommand, hasAlt, hasShift, label } = SHORTCUTS[name];
  return compact([
    hasCommand && (IS_MAC ? '⌘' : 'Ctrl'),
    hasAlt && (IS_MAC ? '⌥' : 'Alt'),
    hasShift && 'Shift',
    label,
  ]);
}

/** An input method and a dialog take every key. A field with text takes those without a modifier. */
function isKeyConsumed(event: KeyboardEvent): boolean {
  if (isInputMethodKey(event) || document.querySelector('[aria-modal]')) return true;
  const { target, ctrlKey, metaKey, altKey } = event;
  const isTyping = target instanceof HTMLTextAreaElement && target.value !== '';
  return isTyping && !ctrlKey && !metaKey && !altKey;
}

/** Calls `onPress` for the shortcut `name` while `isEnabled` is true. */
export function useShortcut(name: ShortcutName, onPress: () => void, isEnabled = true): void {
  const handleKeyDown = useLatestCallback((event: KeyboardEvent) => {
    if (!isEnabled || !matchesShortcut(name, event) || isKeyConsumed(event)) return;
    event.preventDefault();
    onPress();
  });

  useEffect(() => {
    // Text inputs stop the propagation of key events, so this listens in the capture phase.
    document.addEventListener('keydown', handleKeyDown, true);
    return () => document.removeEventListener('keydown', handleKeyDown, true);
  }, [handleKeyDown]);
}
