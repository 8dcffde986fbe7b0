import { AccessibilityInfo } from 'react-native';

/** Makes a screen reader speak `text` after its current speech. */
export function announceText(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
