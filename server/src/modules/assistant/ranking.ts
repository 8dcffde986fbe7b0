import { meanBy, sumBy } from 'es-toolkit';
import { foldText, normalizeText } from '@/contract/text-folding';
import { findTermOffsets } from '../search/text/term-matching';
import type { WeightedTerm } from './term-weights';

/** The proximity window, in multiples of the mean term length: about one sentence in any script. */
const WINDOW_TERM_LENGTHS = 18;
const PROXIMITY_SHARE = 0.4;
const REPETITION_BONUS = 0.15;
/** The score at this rank estimates what an unrelated passage reaches by chance. */
const BASELINE_RANK = 15;
const BASELINE_SHARE = 0.75;
const MIN_CONFIDENCE = 0.78;
/** A passage with this share of the question's weight is relevant even when many others have it too. */
const SUFFICIENT_COVERAGE = 0.9;
const MIN_SHARE_OF_BEST_SCORE = 0.65;

type TermMatch = { weight: number; offsets: number[] };

function findTermMatches(text: string, terms: WeightedTerm[]): TermMatch[] {
  const accentedText = normalizeText(text);
  const foldedText = foldText(text);
  return terms
    .map((term) => ({
      weight: term.weight,
      offsets: findTermOffsets(foldText(term.text) === term.text ? foldedText : accentedText, term),
    }))
    .filter(({ offsets }) => offsets.length > 0);
}

function sumWeights(items: { weight: number }[]): number {
  return sumBy(items, ({ weight }) => weight);
}

/** The highest total weight of distinct terms within `windowLength` characters. */
function computeWindowWeight(matches: TermMatch[], windowLength: number): number {
  const occurrences = matches
    .flatMap((match) => match.offsets.map((offset) => ({ match, offset })))
    .sort((left, right) => left.offset - right.offset);
  const lastOffsetByMatch = new Map<TermMatch, number>();
  let bestWeight = 0;
  for (const { match, offset } of occurrences) {
    lastOffsetByMatch.set(match, offset);
    const matchesInWindow = matches.filter(
      (other) => offset - (lastOffsetByMatch.get(other) ?? -Infinity) < windowLength,
    );
    bestWeight = Math.max(bestWeight, sumWeights(matchesInWindow));
  }
  return bestWeight;
}

export function computeMatchedWeight(text: string, terms: WeightedTerm[]): number {
  return sumWeights(findTermMatches(text, terms));
}

/** The square root lets a long question match a smaller share of its terms than a short one. */
function computeScore(text: string, terms: WeightedTerm[]): number {
  const matches = findTermMatches(text, terms);
  const windowLength = WINDOW_TERM_LENGTHS * meanBy(terms, (term) => term.text.length);
  const rawScore =
    (1 - PROXIMITY_SHARE) * sumWeights(matches) +
    PROXIMITY_SHARE * computeWindowWeight(matches, windowLength) +
    REPETITION_BONUS * sumWeights(matches.filter(({ offsets }) => offsets.length > 1));
  return rawScore / Math.sqrt(sumWeights(terms));
}

/** Returns the items that answer the question, best first, or none if the best one may be a chance match. */
export function selectRelevantItems<Item>(
  items: Item[],
  getText: (item: Item) => string,
  terms: WeightedTerm[],
): Item[] {
  const ranked = items
    .map((item) => ({ item, score: computeScore(getText(item), terms) }))
    .sort((left, right) => right.score - left.score);
  const [best] = ranked;
  if (!best) return [];
  const confidence = best.score - BASELINE_SHARE * (ranked[BASELINE_RANK - 1]?.score ?? 0);
  const coverage = computeMatchedWeight(getText(best.item), terms) / sumWeights(terms);
  if (confidence < MIN_CONFIDENCE && coverage < SUFFICIENT_COVERAGE) return [];
  return ranked.filter(({ score }) => score >= MIN_SHARE_OF_BEST_SCORE * best.score).map(({ item }) => item);
}
