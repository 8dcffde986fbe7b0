import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Truncates to `maxLength` code points between graphemes, so that no emoji or accent is split. */
export function truncateText(text: string, maxLength: number): string {
  let result = '';
  let codePointCount = 0;
  for (const grapheme of splitGraphemes(text)) {
    codePointCount += [...grapheme].length;
    if (codePointCount > maxLength) break;
    result += grapheme;
  }
  return result;
}

/** Joins `text` into one line without control characters, and truncates it. */
export function truncateLine(text: string, maxLength: number): string {
  return truncateText(text.replace(/[\s\p{Cc}]+/gu, ' ').trim(), maxLength).trim();
}
