import { Platform } from 'react-native';
import { useIsWide } from '@/theme';

/** Whether overlays are dialogs and popovers. Tablets keep bottom sheets, which avoid the keyboard. */
export function useIsDesktop(): boolean {
  return useIsWide() && Platform.OS === 'web';
}
