const REMOVAL_DELAY_MS = 10_000;

/** react-native-web's `announceForAccessibility` does nothing, so `text` goes to the live region of index.html. */
export function announceText(text: string): void {
  const paragraph = document.createElement('p');
  paragraph.textContent = text;
  document.getElementById('announcements')?.append(paragraph);
  setTimeout(() => paragraph.remove(), REMOVAL_DELAY_MS);
}
