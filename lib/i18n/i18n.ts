import './platform-setup';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '@/contract/languages';
import { CATALOGUE_LOADERS, englishCatalogue } from './catalogues';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishCatalogue };
  }
}

export const i18n = i18next;

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: englishCatalogue } },
  initAsync: false,
  // React renders values as text, so escaping would show the entities.
  interpolation: { escapeValue: false },
});

let requestedLanguage: Language = 'en';

export function getLanguage(): Language {
  return i18n.language as Language;
}

/** Loads the catalogue of `language` and shows the interface in it. The latest call wins. */
export async function applyLanguage(language: Language): Promise<void> {
  requestedLanguage = language;
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', { ...(await CATALOGUE_LOADERS[language]()) });
  }
  if (language === requestedLanguage) await i18n.changeLanguage(language);
}
