import { orderBy, uniqBy } from 'es-toolkit';
import type { Citation } from '@/contract/assistant';
import type { SearchScope } from '../search/search-scope';
import { findCandidates } from './candidates.service';
import { selectExcerpt } from './excerpts';
import { findReplyPassages, loadPassages, type Passage } from './passages.service';
import { extractQuestionTerms } from './question-terms';
import { selectRelevantItems } from './ranking';

const MAX_MATCH_COUNT = 3;

function getSourceId({ citation }: Passage): string {
  return citation.id;
}

function getRankedText({ title, citation }: Passage): string {
  return title === citation.excerpt ? title : `${title}\n${citation.excerpt}`;
}

/** Finds the passages that answer `question`, best first. A matched question is followed by its reply. */
export async function findCitations(scope: SearchScope, question: string): Promise<Citation[]> {
  const questionTerms = extractQuestionTerms(question);
  if (questionTerms.length === 0) return [];
  const candidates = await findCandidates(scope, questionTerms);
  // The ranking is stable, so the newer of two equal passages wins.
  const newestFirst = orderBy(
    await loadPassages(scope, candidates),
    [({ citation }) => citation.createdAt],
    ['desc'],
  );
  const relevant = selectRelevantItems(newestFirst, getRankedText, candidates.terms);

  const passages: Passage[] = [];
  for (const match of uniqBy(relevant, getSourceId).slice(0, MAX_MATCH_COUNT)) {
    passages.push(match, ...(await findReplyPassages(scope, match)));
  }
  return uniqBy(passages, getSourceId).map(({ citation }) => ({
    ...citation,
    excerpt: selectExcerpt(citation.excerpt, candidates.terms),
  }));
}
