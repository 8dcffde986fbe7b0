import { Platform } from 'react-native';

/** The expo-font plugin in app.config.ts embeds Inter in the binary, so nothing loads at run time. */
export const FONT_FAMILY = 'Inter';
export const MONOSPACE_FONT_FAMILY = Platform.OS === 'ios' ? 'Menlo' : 'monospace';
