import { maxBy, uniqBy } from 'es-toolkit';
import { foldText, normalizeText } from '@/contract/text-folding';
import type { Term } from '../search/text/lexemes';
import { isUnspacedToken, listBigrams, splitTokens, stripKoreanParticle } from '../search/text/tokens';
import { STOP_WORD_SETS } from './stop-words';

const MAX_TERM_COUNT = 30;
const MIN_STEMMED_LENGTH = 4;
const STEM_LENGTH = 5;
/** Up to this length an accented word is taken as a Vietnamese syllable, whose accents decide its meaning. */
const MAX_SYLLABLE_LENGTH = 6;
const INFLECTION_SUFFIX = /(?<=.{4})(?:ing|ies|ed|[aeo]s?|y)$|(?<=.{3})s$/u;

const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

function splitWords(question: string): string[] {
  return splitTokens(normalizeText(question)).flatMap((token) =>
    isUnspacedToken(token) ? Array.from(wordSegmenter.segment(token), ({ segment }) => segment) : [token],
  );
}

/** Uses only the best-fitting language's list, because one language's stop word is another's noun. */
function removeStopWords(words: string[]): string[] {
  const stopWords = maxBy(STOP_WORD_SETS, (set) => words.filter((word) => set.has(word)).length);
  return words.filter((word) => !stopWords?.has(word));
}

/** A Chinese or Japanese compound is split into bigrams, so that its parts match alone. */
function convertUnspacedWord(word: string): Term[] {
  const isCompound = word.length > 2 && /\p{sc=Han}/u.test(word);
  return (isCompound ? listBigrams(word) : [stripKoreanParticle(word)]).map((text) => ({
    text,
    isPrefix: false,
  }));
}

/** Truncation is the stemmer: it needs no language detection, and the index supports prefixes. */
function convertSpacedWord(word: string): Term {
  const folded = foldText(word);
  const isSyllable = folded !== word && folded.length <= MAX_SYLLABLE_LENGTH;
  if (isSyllable || folded.length < MIN_STEMMED_LENGTH || /\d/.test(folded))
    return { text: word, isPrefix: false };
  return { text: [...folded.replace(INFLECTION_SUFFIX, '')].slice(0, STEM_LENGTH).join(''), isPrefix: true };
}

export function extractQuestionTerms(question: string): Term[] {
  const terms = removeStopWords(splitWords(question)).flatMap((word) =>
    isUnspacedToken(word) ? convertUnspacedWord(word) : convertSpacedWord(word),
  );
  return uniqBy(terms, ({ text }) => text).slice(0, MAX_TERM_COUNT);
}
