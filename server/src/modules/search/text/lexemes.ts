import { foldText, normalizeText } from '@/contract/text-folding';
import { isUnspacedToken, listBigrams, splitTokens } from './tokens';

/** PostgreSQL refuses a lexeme over 2,046 bytes. A longer word is indexed and queried by its start. */
const WORD_MAX_LENGTH = 100;
/** Folding is half the cost of indexing a word, and changes no word without one of these. */
const NON_ASCII_CHARACTER = /\P{ASCII}/u;

/** One normalised token to look for. `isPrefix` has no effect on unspaced scripts, which match anywhere. */
export type Term = { text: string; isPrefix: boolean };

/** A token holds no quote or backslash, so it needs no escaping. */
function quoteWord(word: string): string {
  return `'${word.length > WORD_MAX_LENGTH ? [...word].slice(0, WORD_MAX_LENGTH).join('') : word}'`;
}

/**
 * Builds the `tsvector` literal for `text`. A word is stored with and without its accents. An unspaced run is
 * stored as single characters and as positioned bigrams, which a phrase query chains into any substring.
 */
export function buildTsvector(text: string): string {
  const lexemes = new Set<string>();
  let position = 0;
  for (const token of splitTokens(normalizeText(text))) {
    if (isUnspacedToken(token)) {
      for (const character of token) lexemes.add(`'${character}'`);
      for (const bigram of listBigrams(token)) lexemes.add(`'${bigram}':${++position}`);
      // The gap keeps a phrase from matching across two runs.
      position += 1;
    } else {
      lexemes.add(quoteWord(token));
      if (NON_ASCII_CHARACTER.test(token)) lexemes.add(quoteWord(foldText(token)));
    }
  }
  return [...lexemes].join(' ');
}

/** Marks the messages that mention a member. No query can match it, because no token starts with `@`. */
export function buildMentionLexeme(memberId: string): string {
  return `'@${memberId}'`;
}

function buildTermQuery({ text, isPrefix }: Term): string {
  if (!isUnspacedToken(text)) return `${quoteWord(text)}${isPrefix ? ':*' : ''}`;
  const bigrams = listBigrams(text);
  return bigrams.length === 0 ? `'${text}'` : bigrams.map((bigram) => `'${bigram}'`).join(' <-> ');
}

/** Builds the `tsquery` literal that requires all of `terms`. */
export function buildTsquery(terms: Term[]): string {
  return terms.map(buildTermQuery).join(' & ');
}

/** Replaces each phrase with its bigrams. They match a superset of its rows, which GIN finds without a recheck. */
export function splitPhrases(terms: Term[]): Term[] {
  return terms.flatMap((term) => {
    const bigrams = isUnspacedToken(term.text) ? listBigrams(term.text) : [];
    return bigrams.length === 0 ? term : bigrams.map((text) => ({ text, isPrefix: false }));
  });
}
