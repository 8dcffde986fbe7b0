import { AccessibilityInfo } from 'react-native';

/** Makes a screen reader announce `text` after its current announcement. */
export function announceText(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
