import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { difference, uniq } from 'es-toolkit';
import * as ja from '@/lib/i18n/locales/ja';
import * as th from '@/lib/i18n/locales/th';

export const CATALOGUES = { ja, th };

export type NonLatinLanguage = keyof typeof CATALOGUES;

/** Addresses, API key endings, and the names of time zones, languages and products are never translated. */
const UNTRANSLATABLE_PATTERN = /\S*example\.com\S*|https?:\S+|••••\S+|Asia\/Seoul|English|Chrome|Linux|Ctrl/g;

export async function listAxeViolations(page: Page) {
  // Legacy mode skips the second page that axe opens to merge the results of frames. The app has no frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}

/** The text of each container that cuts off its content at the side, other than with an ellipsis. */
export function listOverflowingContainers(page: Page) {
  return page.locator('body, div').evaluateAll((elements: HTMLElement[]) =>
    elements
      .filter((element) => {
        const { overflowX, textOverflow } = getComputedStyle(element);
        const isClipping = overflowX === 'hidden' && textOverflow !== 'ellipsis';
        return isClipping && element.scrollWidth > element.clientWidth + 1;
      })
      .map((element) => element.innerText.slice(0, 80)),
  );
}

function listLatinWords(text: string): string[] {
  return text.match(/[a-z]{3,}/gi) ?? [];
}

function listTexts(catalogue: object): string[] {
  return Object.values(catalogue).flatMap((value) => (typeof value === 'string' ? value : listTexts(value)));
}

/** The Latin words in texts and labels that the catalogue of `language` lacks. */
export async function listUntranslatedWords(page: Page, language: NonLatinLanguage) {
  const pageText = await page.evaluate(() => {
    const labels = [...document.querySelectorAll('[aria-label], [placeholder]')].flatMap((element) => [
      element.getAttribute('aria-label'),
      element.getAttribute('placeholder'),
    ]);
    return [document.body.innerText, ...labels].join('\n');
  });
  const catalogueText = listTexts(CATALOGUES[language]).join('\n');
  return difference(
    uniq(listLatinWords(pageText.replace(UNTRANSLATABLE_PATTERN, ''))),
    listLatinWords(catalogueText.replace(/\{\{\w+\}\}/g, '')),
  );
}
