import { isEqual, uniq } from 'es-toolkit';
import { foldText, normalizeText } from '@/contract/text-folding';
import type { Term } from './lexemes';
import { splitTokens, stripKoreanParticle } from './tokens';

export type QueryTerms = {
  /** The query as typed. Results that match it come first. */
  exact: Term[];
  /** The query without accents and Korean particles. It matches a superset of `exact`. */
  relaxed: Term[];
};

export function parseQuery(query: string): QueryTerms {
  const tokens = uniq(splitTokens(normalizeText(query)));
  return {
    exact: tokens.map((text) => ({ text, isPrefix: true })),
    relaxed: tokens.map((token) => ({ text: stripKoreanParticle(foldText(token)), isPrefix: true })),
  };
}

/** Returns up to `limit` rows: those that `findRows` gives for the exact terms, then the relaxed terms' others. */
export async function findExactThenRelaxed<Row extends { id: string }>(
  { exact, relaxed }: QueryTerms,
  limit: number,
  findRows: (terms: Term[]) => Promise<Row[]> | Row[],
): Promise<Row[]> {
  const exactRows = await findRows(exact);
  if (exactRows.length >= limit || isEqual(exact, relaxed)) return exactRows.slice(0, limit);
  const exactIds = new Set(exactRows.map(({ id }) => id));
  const relaxedRows = (await findRows(relaxed)).filter(({ id }) => !exactIds.has(id));
  return [...exactRows, ...relaxedRows].slice(0, limit);
}
