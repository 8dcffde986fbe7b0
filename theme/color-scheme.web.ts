/** Themes what the browser draws: scrollbars and autofill. `null` follows the system setting. */
export function applyColorScheme(scheme: 'dark' | 'light' | null): void {
  document.documentElement.style.colorScheme = scheme ?? 'dark light';
}
