import { Platform } from 'react-native';

/** Lets a tap reach a row while the keyboard is open. On the web, Legend List would pass the prop to the DOM. */
export const KEYBOARD_TAP_PROPS = Platform.select({
  native: { keyboardShouldPersistTaps: 'handled' } as const,
});
