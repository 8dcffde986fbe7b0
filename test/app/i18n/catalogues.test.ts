import { flattenObject, uniq } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '@/contract/languages';
import { CATALOGUE_LOADERS, englishCatalogue } from '@/lib/i18n/catalogues';

const englishTexts: Record<string, string> = flattenObject(englishCatalogue);

/** Returns `key` without its plural suffix, or `undefined` if it is not a plural key. */
function getPluralStem(key: string) {
  const stem = key.replace(/_(one|many|other)$/, '');
  return stem !== key && `${stem}_other` in englishTexts ? stem : undefined;
}

function listPlaceholders(text = '') {
  return uniq([...text.matchAll(/{{\s*(\w+)/g)].map((match) => match[1])).sort();
}

describe.each(LANGUAGES)('the %s catalogue', async (language) => {
  const texts: Record<string, string> = flattenObject({ ...(await CATALOGUE_LOADERS[language]()) });

  test('has exactly the English keys, in every plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(englishTexts).flatMap((key) => {
      const stem = getPluralStem(key);
      return stem ? pluralCategories.map((category) => `${stem}_${category}`) : [key];
    });
    expect(Object.keys(texts).sort()).toEqual(uniq(expectedKeys).sort());
  });

  test('uses the placeholders of the English text', () => {
    for (const [key, text] of Object.entries(texts)) {
      const englishText = englishTexts[key] ?? englishTexts[`${getPluralStem(key)}_other`];
      expect.soft(listPlaceholders(text), key).toEqual(listPlaceholders(englishText));
    }
  });

  test('has no empty text', () => {
    expect(Object.keys(texts).filter((key) => texts[key] === '')).toEqual([]);
  });
});
