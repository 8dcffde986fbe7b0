import { expect, test } from 'vitest';
import { matchesShortcut, type ShortcutName } from '@/lib/shortcuts/shortcuts';

const NO_MODIFIERS = { key: '', code: '', ctrlKey: false, metaKey: false, altKey: false, shiftKey: false };

test.each<[string, ShortcutName, Partial<typeof NO_MODIFIERS>, boolean]>([
  ['Command+K', 'search', { key: 'k', code: 'KeyK', metaKey: true }, true],
  ['Ctrl+K under a Korean layout', 'search', { key: 'ㅏ', code: 'KeyK', ctrlKey: true }, true],
  ['K alone', 'search', { key: 'k', code: 'KeyK' }, false],
  [
    'Ctrl+/ under a Spanish layout',
    'showShortcuts',
    { key: '/', code: 'Digit7', ctrlKey: true, shiftKey: true },
    true,
  ],
  ['zoom out under a Spanish layout', 'showShortcuts', { key: '-', code: 'Slash', ctrlKey: true }, false],
  ['Shift+Up', 'editLastMessage', { key: 'ArrowUp', code: 'ArrowUp', shiftKey: true }, false],
])('matchesShortcut compares %s with %s', (_title, name, press, expected) => {
  expect(matchesShortcut(name, { ...NO_MODIFIERS, ...press })).toBe(expected);
});
