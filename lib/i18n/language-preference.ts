import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { session } from '@/api/session';
import { type Language, LANGUAGES, languageSchema } from '@/contract/languages';
import { applyLanguage } from './i18n';

const STORAGE_KEY = 'language';

/** Each language in its own words, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ko: '한국어',
  ja: '日本語',
  zh: '简体中文',
  vi: 'Tiếng Việt',
  id: 'Bahasa Indonesia',
  th: 'ไทย',
  es: 'Español',
};

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

function isLanguage(value: unknown): value is Language {
  return languageSchema.safeParse(value).success;
}

/** Applies the first supported one of: the choice made on this device, the member's language, the system's. */
export async function applyPreferredLanguage(): Promise<void> {
  const candidates = [
    await AsyncStorage.getItem(STORAGE_KEY),
    session.store.getState().member?.language,
    ...getLocales().map((locale) => locale.languageTag.split('-')[0]),
  ];
  await applyLanguage(candidates.find(isLanguage) ?? 'en');
}

/** Applies `language` and stores it as this device's choice. */
export async function chooseLanguage(language: Language): Promise<void> {
  await applyLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}
