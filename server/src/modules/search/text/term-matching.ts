import type { Term } from './lexemes';
import { isUnspacedToken, WORD_CHARACTER } from './tokens';

const WORD_CHARACTER_PATTERN = new RegExp(WORD_CHARACTER, 'u');

function isWordCharacterAt(text: string, index: number): boolean {
  return WORD_CHARACTER_PATTERN.test(text.charAt(index));
}

function hasWordBoundaries(text: string, index: number, term: Term): boolean {
  if (isUnspacedToken(term.text) || !isWordCharacterAt(term.text, 0)) return true;
  if (isWordCharacterAt(text, index - 1)) return false;
  return term.isPrefix || !isWordCharacterAt(text, index + term.text.length);
}

/** Returns the offsets at which `term` occurs in the normalised `text`, by the same rules as `buildTsquery`. */
export function findTermOffsets(text: string, term: Term): number[] {
  const offsets: number[] = [];
  for (let index = text.indexOf(term.text); index >= 0; index = text.indexOf(term.text, index + 1)) {
    if (hasWordBoundaries(text, index, term)) offsets.push(index);
  }
  return offsets;
}
