import { Appearance } from 'react-native';

/** Themes what the system draws: keyboard, pickers and bars. `null` follows the system setting. */
export function applyColorScheme(scheme: 'dark' | 'light' | null): void {
  Appearance.setColorScheme(scheme ?? 'unspecified');
}
