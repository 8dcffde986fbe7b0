import { router, type Href } from 'expo-router';

/** Goes back, or to `fallbackHref` when a link or a reload left no history. */
export function goBack(fallbackHref: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}
