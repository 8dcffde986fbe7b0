import type compactEmojis from 'emojibase-data/en/compact.json';
import { normalizeEmoji } from '@/contract/emoji';
import type { Language } from '@/contract/languages';
import { matchesQuery } from '@/lib/text/matches-query';
import { sortBy } from '@/tree-shaken/es-toolkit';

/** Later versions render as empty boxes on many devices in use. */
const MAX_EMOJI_VERSION = 15;
const SKIN_TONE_PATTERN = /[\u{1F3FB}-\u{1F3FF}]/gu;

export const SKIN_TONES = ['', '\u{1F3FB}', '\u{1F3FC}', '\u{1F3FD}', '\u{1F3FE}', '\u{1F3FF}'];

/** Group 2 is omitted: it holds skin tones and hair styles, which are not emoji on their own. */
export const EMOJI_CATEGORIES = [
  { group: 0, icon: 'happy-outline', labelKey: 'emojiSmileys' },
  { group: 1, icon: 'hand-left-outline', labelKey: 'emojiPeople' },
  { group: 3, icon: 'leaf-outline', labelKey: 'emojiNature' },
  { group: 4, icon: 'cafe-outline', labelKey: 'emojiFood' },
  { group: 5, icon: 'airplane-outline', labelKey: 'emojiTravel' },
  { group: 6, icon: 'football-outline', labelKey: 'emojiActivities' },
  { group: 7, icon: 'bulb-outline', labelKey: 'emojiObjects' },
  { group: 8, icon: 'shapes-outline', labelKey: 'emojiSymbols' },
  { group: 9, icon: 'flag-outline', labelKey: 'emojiFlags' },
] as const;

export interface EmojiEntry {
  emoji: string;
  label: string;
  /** Emojibase's group number. */
  group: number;
  /** Names and tags in the interface language and in English. */
  keywords: string;
  skinVariants: string[];
}

type EmojiData = { default: typeof compactEmojis };
type Annotations = Record<string, { default?: string[]; tts?: string[] } | undefined>;

function loadEnglishData(): Promise<EmojiData> {
  return import('emojibase-data/en/compact.json');
}

/** Emojibase has no Indonesian, so the names come from its own source, the Unicode CLDR. Flags stay in English. */
async function loadIndonesianData(): Promise<EmojiData> {
  const [english, cldr] = await Promise.all([
    loadEnglishData(),
    import('cldr-annotations-full/annotations/id/annotations.json'),
  ]);
  const annotations: Annotations = cldr.default.annotations.annotations;
  return {
    default: english.default.map((emoji) => {
      // CLDR's keys have no variation selectors.
      const annotation = annotations[emoji.unicode.replaceAll('\uFE0F', '')];
      return { ...emoji, label: annotation?.tts?.[0] ?? emoji.label, tags: annotation?.default };
    }),
  };
}

const DATA_LOADERS: Record<Language, () => Promise<EmojiData>> = {
  en: loadEnglishData,
  id: loadIndonesianData,
  ko: () => import('emojibase-data/ko/compact.json'),
  ja: () => import('emojibase-data/ja/compact.json'),
  zh: () => import('emojibase-data/zh/compact.json'),
  vi: () => import('emojibase-data/vi/compact.json'),
  th: () => import('emojibase-data/th/compact.json'),
  es: () => import('emojibase-data/es/compact.json'),
};

export async function loadEmojiEntries(language: Language): Promise<EmojiEntry[]> {
  const [localized, english, versions] = await Promise.all([
    DATA_LOADERS[language](),
    DATA_LOADERS.en(),
    import('emojibase-data/versions/emoji.json'),
  ]);
  const englishKeywords = new Map(
    english.default.map(({ hexcode, label, tags = [] }) => [hexcode, [label, ...tags].join(' ')]),
  );
  const unsupportedHexcodes = new Set(
    Object.entries(versions.default).flatMap(([version, hexcodes]) =>
      Number(version) > MAX_EMOJI_VERSION ? hexcodes : [],
    ),
  );

  return localized.default
    .filter(({ group }) => EMOJI_CATEGORIES.some((category) => category.group === group))
    .filter(({ hexcode }) => !unsupportedHexcodes.has(hexcode))
    .sort((first, second) => (first.order ?? 0) - (second.order ?? 0))
    .map(({ unicode, hexcode, label, group = 0, tags = [], skins = [] }) => ({
      emoji: normalizeEmoji(unicode),
      label,
      group,
      keywords: [label, ...tags, englishKeywords.get(hexcode)].join(' '),
      skinVariants: skins
        .filter((skin) => !unsupportedHexcodes.has(skin.hexcode))
        .map((skin) => normalizeEmoji(skin.unicode)),
    }));
}

/** The entries that match `query`: those named so, then those with it as a keyword, then the rest. */
export function searchEmojiEntries(entries: EmojiEntry[], query: string): EmojiEntry[] {
  const word = query.toLowerCase();
  return sortBy(
    entries.filter(({ keywords }) => matchesQuery(keywords, query)),
    [
      ({ label }) => label.toLowerCase() !== word,
      ({ keywords }) => !keywords.toLowerCase().split(' ').includes(word),
    ],
  );
}

/** Returns the variant in which every person has `skinTone`, or the base emoji if there is none. */
export function applySkinTone({ emoji, skinVariants }: EmojiEntry, skinTone: string): string {
  return (
    skinVariants.find((variant) => variant.match(SKIN_TONE_PATTERN)?.every((tone) => tone === skinTone)) ??
    emoji
  );
}
