export * from './keyboard';
export { type ShortcutName, SHORTCUTS } from './shortcuts';
