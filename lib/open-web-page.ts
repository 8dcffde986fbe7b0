import { openBrowserAsync } from 'expo-web-browser';

/** Opens an http(s) `url` in the in-app browser. Rejects on an Android device that has no browser. */
export async function openWebPage(url: string): Promise<void> {
  await openBrowserAsync(url);
}
