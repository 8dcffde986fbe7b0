import { Platform } from 'react-native';

/** Starting a screen share on iOS needs a broadcast extension, which the app does not include. */
export const CAN_SHARE_SCREEN = Platform.OS === 'android';
export const HAS_EARPIECE: boolean = true;
