import type { ShortcutName } from './shortcuts';

/** React Native reports no hardware key events on a phone. */
export const HAS_SHORTCUTS: boolean = false;

export function listShortcutKeys(_name: ShortcutName): string[] {
  return [];
}

export function useShortcut(_name: ShortcutName, _onPress: () => void, _isEnabled = true): void {}
