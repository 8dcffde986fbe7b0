const LATIN_DIACRITICS = /[\u0300-\u036f]/g;

/** Unifies letter case, full-width forms and decomposed forms. Keeps accents. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

/** `normalizeText` without Latin accents. Thai tone marks and kana voicing marks distinguish words, so they stay. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_DIACRITICS, '')
    .normalize('NFC')
    .replaceAll('đ', 'd');
}
