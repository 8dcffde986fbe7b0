/** Opens a new tab. expo-web-browser would open a small pop-up that keeps a reference to this window. */
export async function openWebPage(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer');
}
