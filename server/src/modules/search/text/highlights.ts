import { memoize } from 'es-toolkit';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { Highlight, TextRange } from '@/contract/search';
import { foldText } from '@/contract/text-folding';
import type { Term } from './lexemes';
import { findTermOffsets } from './term-matching';

const SNIPPET_GRAPHEME_COUNT = 160;
const LEADING_GRAPHEME_COUNT = 20;

type Grapheme = { text: string; isMatch: boolean };

const ELLIPSIS: Grapheme = { text: '…', isMatch: false };

/** Only single code units are cached, which bounds the cache. */
const foldCodeUnit = memoize(foldText);

function foldGrapheme(grapheme: string): string {
  return grapheme.length === 1 ? foldCodeUnit(grapheme) : foldText(grapheme);
}

/** Folding changes lengths, so each grapheme is folded alone and matches are mapped back through it. */
function markMatches(text: string, terms: Term[]): Grapheme[] {
  const graphemes = Array.from(splitGraphemes(text), (grapheme) => ({ text: grapheme, isMatch: false }));
  const graphemeByFoldedOffset: Grapheme[] = [];
  let foldedText = '';
  for (const grapheme of graphemes) {
    foldedText += foldGrapheme(grapheme.text);
    while (graphemeByFoldedOffset.length < foldedText.length) graphemeByFoldedOffset.push(grapheme);
  }
  for (const term of terms) {
    for (const offset of findTermOffsets(foldedText, term)) {
      for (const grapheme of graphemeByFoldedOffset.slice(offset, offset + term.text.length))
        grapheme.isMatch = true;
    }
  }
  return graphemes;
}

function joinGraphemes(graphemes: Grapheme[]): Highlight {
  const ranges: TextRange[] = [];
  let text = '';
  for (const grapheme of graphemes) {
    const start = text.length;
    text += grapheme.text;
    if (!grapheme.isMatch) continue;
    const previousRange = ranges.at(-1);
    if (previousRange?.end === start) previousRange.end = text.length;
    else ranges.push({ start, end: text.length });
  }
  return { text, ranges };
}

/** `terms` must be folded. */
export function highlightText(text: string, terms: Term[]): Highlight {
  return joinGraphemes(markMatches(text, terms));
}

/** One line of `text` that starts shortly before its first match. `terms` must be folded. */
export function createSnippet(text: string, terms: Term[]): Highlight {
  const graphemes = markMatches(text.replace(/\s+/g, ' ').trim(), terms);
  const firstMatchIndex = graphemes.findIndex(({ isMatch }) => isMatch);
  const start = firstMatchIndex > 2 * LEADING_GRAPHEME_COUNT ? firstMatchIndex - LEADING_GRAPHEME_COUNT : 0;
  const end = start + SNIPPET_GRAPHEME_COUNT;
  const snippet = graphemes.slice(start, end);
  if (start > 0) snippet.unshift(ELLIPSIS);
  if (end < graphemes.length) snippet.push(ELLIPSIS);
  return joinGraphemes(snippet);
}
