import type { Page } from '@playwright/test';

/** Playwright keeps every page visible, so a hidden tab has to be simulated. */
export function setVisibility(page: Page, visibilityState: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
