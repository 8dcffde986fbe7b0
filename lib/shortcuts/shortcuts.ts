export type ShortcutName =
  | 'search'
  | 'previousRoom'
  | 'nextRoom'
  | 'nextUnreadRoom'
  | 'editLastMessage'
  | 'closePane'
  | 'showShortcuts';

export type Shortcut = {
  /** `KeyboardEvent.key`. */
  key: string;
  /** `KeyboardEvent.code`, which also matches under a Korean or Thai layout, where `key` is not Latin. */
  code?: string;
  label: string;
  /** Ctrl, or Command on a Mac. */
  hasCommand?: boolean;
  hasAlt?: boolean;
  /** `undefined` accepts both states, for a symbol that some layouts type with Shift. */
  hasShift: boolean | undefined;
};

export const SHORTCUTS: Record<ShortcutName, Shortcut> = {
  search: { key: 'k', code: 'KeyK', label: 'K', hasCommand: true, hasShift: false },
  previousRoom: { key: 'ArrowUp', label: '↑', hasAlt: true, hasShift: false },
  nextRoom: { key: 'ArrowDown', label: '↓', hasAlt: true, hasShift: false },
  nextUnreadRoom: { key: 'ArrowDown', label: '↓', hasAlt: true, hasShift: true },
  editLastMessage: { key: 'ArrowUp', label: '↑', hasShift: false },
  closePane: { key: 'Escape', label: 'Esc', hasShift: false },
  showShortcuts: { key: '/', code: 'Slash', label: '/', hasCommand: true, hasShift: undefined },
};

type KeyPress = Pick<KeyboardEvent, 'key' | 'code' | 'ctrlKey' | 'metaKey' | 'altKey' | 'shiftKey'>;

const ASCII_CHARACTER_PATTERN = /^[ -~]$/;

export function matchesShortcut(name: ShortcutName, press: KeyPress): boolean {
  const { key, code, hasCommand = false, hasAlt = false, hasShift = press.shiftKey } = SHORTCUTS[name];
  // A Latin layout may have another character at `code`: Spanish has "-", which zooms out, at `Slash`.
  const isKeyMatch = ASCII_CHARACTER_PATTERN.test(press.key)
    ? press.key.toLowerCase() === key
    : press.key === key || (code !== undefined && press.code === code);
  return (
    isKeyMatch &&
    hasCommand === (press.ctrlKey || press.metaKey) &&
    hasAlt === press.altKey &&
    hasShift === press.shiftKey
  );
}
