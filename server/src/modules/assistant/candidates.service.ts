import { and, desc, eq, exists, isNotNull, or, type SQL, sql } from 'drizzle-orm';
import { sortBy, sumBy, uniqBy } from 'es-toolkit';
import type { Database } from '../../db/database';
import { buildSearchableCondition } from '../files/file-access';
import { files } from '../files/files.tables';
import { matchTerms, orderAfterFiltering } from '../search/search-conditions';
import { matchScopeRooms, matchScopeRoomsInIndex, type SearchScope } from '../search/search-scope';
import { documentSections, messageTerms } from '../search/search.tables';
import type { Term } from '../search/text/lexemes';
import { computeTermWeight, type WeightedTerm } from './term-weights';

const SAMPLE_SIZE = 2000;
/** A term with more matches in the sample would read too many rows of the older history. */
const MAX_RARE_MATCH_COUNT = 10;
const MAX_RARE_TERM_COUNT = 6;
const MAX_ROWS_PER_LOOKUP = 300;
const CANDIDATE_COUNT = 20;

/** The index rows that the actor may read. */
type Corpus = {
  table: typeof messageTerms | typeof documentSections;
  isReadable: SQL | undefined;
  /** The same condition, for a lookup in the GIN index. */
  isReadableInIndex?: SQL;
};

/** `hasTerm` is parallel to the question's terms. */
type IndexRow = { ordinal: number; hasTerm: boolean[] };

export type Candidates = { terms: WeightedTerm[]; messageOrdinals: number[]; sectionOrdinals: number[] };

function getSectionCorpus({ context: { db }, actor }: SearchScope): Corpus {
  const readableFile = db
    .select()
    .from(files)
    .where(and(eq(files.id, documentSections.fileId), buildSearchableCondition(db, actor)));
  const isReadable = and(
    eq(documentSections.workspaceId, actor.workspaceId),
    or(isNotNull(documentSections.postId), exists(readableFile)),
  );
  return { table: documentSections, isReadable };
}

function countMatches(rows: IndexRow[], termIndex: number): number {
  return rows.filter(({ hasTerm }) => hasTerm[termIndex]).length;
}

/** Lists the newest rows: all of them, or those that contain every one of `requiredTerms`. */
function listRows(
  db: Database,
  { table, isReadable, isReadableInIndex = isReadable }: Corpus,
  terms: Term[],
  requiredTerms?: Term[],
): Promise<IndexRow[]> {
  const termTests = terms.map((term) => matchTerms(table.terms, [term]));
  const query = db
    .select({
      ordinal: table.ordinal,
      hasTerm: sql<boolean[]>`array_to_json(array[${sql.join(termTests, sql`, `)}])`,
    })
    .from(table);
  if (!requiredTerms) return query.where(isReadable).orderBy(desc(table.ordinal)).limit(SAMPLE_SIZE);
  return query
    .where(and(isReadableInIndex, matchTerms(table.terms, requiredTerms)))
    .orderBy(orderAfterFiltering(table.ordinal))
    .limit(MAX_ROWS_PER_LOOKUP);
}

/** Reaches past the sample through the GIN index: by each rare term alone, and by all terms together. */
async function listOlderRows(
  db: Database,
  corpus: Corpus,
  terms: WeightedTerm[],
  sample: IndexRow[],
): Promise<IndexRow[]> {
  if (sample.length < SAMPLE_SIZE) return [];
  const rareTerms = terms.filter((_term, index) => countMatches(sample, index) <= MAX_RARE_MATCH_COUNT);
  const rarestTerms = sortBy(rareTerms, [({ weight }) => -weight]).slice(0, MAX_RARE_TERM_COUNT);
  const rows = await listRows(db, corpus, terms, terms);
  for (const term of rarestTerms) rows.push(...(await listRows(db, corpus, terms, [term])));
  return rows;
}

async function selectOrdinals(
  db: Database,
  corpus: Corpus,
  terms: WeightedTerm[],
  sample: IndexRow[],
): Promise<number[]> {
  const rows = uniqBy(
    [...sample, ...(await listOlderRows(db, corpus, terms, sample))],
    ({ ordinal }) => ordinal,
  );
  return rows
    .map(({ ordinal, hasTerm }) => ({
      ordinal,
      weight: sumBy(terms, (term, index) => (hasTerm[index] ? term.weight : 0)),
    }))
    .filter(({ weight }) => weight > 0)
    .sort((left, right) => right.weight - left.weight || right.ordinal - left.ordinal)
    .slice(0, CANDIDATE_COUNT)
    .map(({ ordinal }) => ordinal);
}

/**
 * Weighs `questionTerms` and finds the index rows that contain the most weight. The weights come from a
 * sample of what the actor may read, so other rooms cannot influence an answer.
 */
export async function findCandidates(scope: SearchScope, questionTerms: Term[]): Promise<Candidates> {
  const { db } = scope.context;
  const messageCorpus = {
    table: messageTerms,
    isReadable: matchScopeRooms(scope),
    isReadableInIndex: matchScopeRoomsInIndex(scope),
  };
  const sectionCorpus = getSectionCorpus(scope);
  const [messageSample, sectionSample] = await Promise.all([
    listRows(db, messageCorpus, questionTerms),
    listRows(db, sectionCorpus, questionTerms),
  ]);
  const sample = [...messageSample, ...sectionSample];
  const terms = questionTerms.map((term, index) => ({
    ...term,
    weight: computeTermWeight(term, countMatches(sample, index), sample.length),
  }));
  const [messageOrdinals, sectionOrdinals] = await Promise.all([
    selectOrdinals(db, messageCorpus, terms, messageSample),
    selectOrdinals(db, sectionCorpus, terms, sectionSample),
  ]);
  return { terms, messageOrdinals, sectionOrdinals };
}
