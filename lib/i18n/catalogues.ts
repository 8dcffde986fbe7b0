import type { Language } from '@/contract/languages';
import * as englishModules from './locales/en';

export const englishCatalogue = { ...englishModules };

type PluralForm = 'one' | 'many' | 'other';

/** The English keys, with each plural key in the `Forms` that a language distinguishes. */
type Translation<Source, Forms extends PluralForm> = {
  [
    Key in keyof Source as Key extends `${infer Stem}_${'one' | 'other'}` ? `${Stem}_${Forms}` : Key
  ]: Source[Key] extends string ? string : Translation<Source[Key], Forms>;
};

type Catalogue<Forms extends PluralForm = 'other'> = Translation<typeof englishCatalogue, Forms>;

/** The return types make a missing key or plural form a type error. */
export const CATALOGUE_LOADERS = {
  en: async (): Promise<Catalogue<'one' | 'other'>> => englishCatalogue,
  ko: (): Promise<Catalogue> => import('./locales/ko'),
  ja: (): Promise<Catalogue> => import('./locales/ja'),
  zh: (): Promise<Catalogue> => import('./locales/zh'),
  vi: (): Promise<Catalogue> => import('./locales/vi'),
  id: (): Promise<Catalogue> => import('./locales/id'),
  th: (): Promise<Catalogue> => import('./locales/th'),
  es: (): Promise<Catalogue<PluralForm>> => import('./locales/es'),
} satisfies Record<Language, unknown>;
