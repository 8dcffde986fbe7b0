import { maxBy } from 'es-toolkit';
import { computeMatchedWeight } from './ranking';
import type { WeightedTerm } from './term-weights';

const EXCERPT_MAX_LENGTH = 500;

/** A sentence or line. Text without punctuation, such as Thai, is split at a space or else at a fixed length. */
const SENTENCE_PATTERN = /.{1,400}?(?:[.!?]\s+|[。！？\n]\s*|$)|.{1,200}\s|.{1,200}\p{M}{0,4}/gsu;

/** Joins the sentences from `startIndex` on for as long as they fit in an excerpt. */
function joinSentences(sentences: string[], startIndex: number): string {
  let excerpt = '';
  for (const sentence of sentences.slice(startIndex)) {
    if (excerpt && excerpt.length + sentence.length > EXCERPT_MAX_LENGTH) break;
    excerpt += sentence;
  }
  return excerpt.trim();
}

/** Returns `text` if it is short, and otherwise a verbatim part that starts at its best sentence. */
export function selectExcerpt(text: string, terms: WeightedTerm[]): string {
  if (text.length <= EXCERPT_MAX_LENGTH) return text.trim();
  const sentences: string[] = text.match(SENTENCE_PATTERN) ?? [];
  const [bestIndex = 0] =
    maxBy([...sentences.entries()], ([, sentence]) => computeMatchedWeight(sentence, terms)) ?? [];
  return joinSentences(sentences, bestIndex);
}
