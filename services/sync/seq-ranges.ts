import type { HistoryPage, HistoryQuery } from '@/contract/messages';
import { partition, sortBy } from '@/tree-shaken/es-toolkit';

/** The upper bound of a range that includes the newest message and all future ones. */
export const LATEST_SEQ = Number.MAX_SAFE_INTEGER;

/** Inclusive bounds. `fromSeq` is 0 when the range includes the oldest message. */
export type SeqRange = { fromSeq: number; toSeq: number };

export type PageAnchor = Pick<HistoryQuery, 'before' | 'after' | 'around'>;

export function findRange(ranges: SeqRange[] | undefined, seq: number): SeqRange | undefined {
  return ranges?.find(({ fromSeq, toSeq }) => fromSeq <= seq && seq <= toSeq);
}

/** Returns sorted, disjoint ranges in which `added` is joined with every range that it overlaps or adjoins. */
export function addRange(ranges: SeqRange[], added: SeqRange): SeqRange[] {
  const [connected, separate] = partition(
    ranges,
    ({ fromSeq, toSeq }) => fromSeq - 1 <= added.toSeq && added.fromSeq - 1 <= toSeq,
  );
  const joined = {
    fromSeq: Math.min(added.fromSeq, ...connected.map(({ fromSeq }) => fromSeq)),
    toSeq: Math.max(added.toSeq, ...connected.map(({ toSeq }) => toSeq)),
  };
  return sortBy([...separate, joined], ['fromSeq']);
}

/** The range in which `page`, requested at `anchor`, lists every message of its timeline. */
export function getPageRange(
  { before, after, around }: PageAnchor,
  page: Pick<HistoryPage, 'messages' | 'hasOlder' | 'hasNewer'>,
): SeqRange {
  const coveredSeqs = page.messages.map(({ seq }) => seq);
  if (before !== undefined) coveredSeqs.push(before - 1);
  if (after !== undefined) coveredSeqs.push(after + 1);
  if (around !== undefined) coveredSeqs.push(around);
  return {
    fromSeq: page.hasOlder ? Math.min(...coveredSeqs) : 0,
    toSeq: page.hasNewer ? Math.max(...coveredSeqs) : LATEST_SEQ,
  };
}
