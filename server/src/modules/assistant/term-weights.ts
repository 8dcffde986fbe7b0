import type { Term } from '../search/text/lexemes';

/** In fewer documents than this, a frequent term is more likely the topic than a function word. */
const MIN_DOCUMENT_COUNT = 100;
const FULL_WEIGHT_LETTER_COUNT = 5;
const LETTERS_PER_SYLLABIC_CHARACTER = 4;

export type WeightedTerm = Term & { weight: number };

function computeIdf(matchCount: number, documentCount: number): number {
  return Math.log(1 + (documentCount - matchCount + 0.5) / (matchCount + 0.5));
}

/** A short term often matches by chance. A Han or Hangul character carries as much as several letters. */
function computeLengthFactor(text: string): number {
  const characterCount = text.replace(/\p{M}/gu, '').length;
  const lettersPerCharacter = /[\p{sc=Han}\p{sc=Hangul}]/u.test(text) ? LETTERS_PER_SYLLABIC_CHARACTER : 1;
  return Math.min(1, (characterCount * lettersPerCharacter) / FULL_WEIGHT_LETTER_COUNT);
}

/** Returns a weight in (0, 1], where 1 is a full-length term that at most one document contains. */
export function computeTermWeight(term: Term, matchCount: number, sampleSize: number): number {
  const documentCount = Math.max(sampleSize, MIN_DOCUMENT_COUNT);
  const rarity = computeIdf(Math.max(matchCount, 1), documentCount) / computeIdf(1, documentCount);
  return rarity * computeLengthFactor(term.text);
}
