import { and, desc, eq, exists, inArray, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { fileSummarySchema } from '@/contract/files';
import type { SearchResults } from '@/contract/search';
import type { Database } from '../../../db/database';
import { buildSearchableCondition, matchFileHolder } from '../../files/file-access';
import { fileAttachments, files } from '../../files/files.tables';
import { posts } from '../../posts/posts.tables';
import { findFileSources } from '../file-sources';
import { matchSenderAndDate, matchTerms } from '../search-conditions';
import type { GroupRequest, SearchScope } from '../search-scope';
import { documentSections } from '../search.tables';
import { createSnippet, highlightText } from '../text/highlights';
import type { Term } from '../text/lexemes';
import { findExactThenRelaxed } from '../text/query-terms';

/** Each term is a join for the planner, so a longer query must match within one section. */
const MAX_INDEPENDENT_TERM_COUNT = 5;

type SourceColumn = typeof documentSections.fileId | typeof documentSections.postId;

/** The condition that each term occurs in some section of the document. */
function matchDocument(
  db: Database,
  sourceColumn: SourceColumn,
  idColumn: PgColumn,
  terms: Term[],
): SQL | undefined {
  const termGroups = terms.length > MAX_INDEPENDENT_TERM_COUNT ? [terms] : terms.map((term) => [term]);
  const conditions = termGroups.map((group) =>
    and(eq(sourceColumn, idColumn), matchTerms(documentSections.terms, group)),
  );
  return and(...conditions.map((condition) => exists(db.select().from(documentSections).where(condition))));
}

/** Maps each document's id to the text of its section that matches the most terms. */
async function findBestSections(
  db: Database,
  sourceColumn: SourceColumn,
  documents: { id: string }[],
  terms: Term[],
): Promise<Map<string | null, string>> {
  if (documents.length === 0) return new Map();
  const matchCount = sql.join(
    terms.map((term) => sql`(${matchTerms(documentSections.terms, [term])})::int`),
    sql` + `,
  );
  const rows = await db
    .selectDistinctOn([sourceColumn], { id: sourceColumn, text: documentSections.text })
    .from(documentSections)
    .where(
      inArray(
        sourceColumn,
        documents.map(({ id }) => id),
      ),
    )
    .orderBy(sourceColumn, desc(matchCount), documentSections.ordinal);
  return new Map(rows.map(({ id, text }) => [id, text]));
}

export async function searchFiles(
  scope: SearchScope,
  { terms, filters, offset, limit }: GroupRequest,
): Promise<SearchResults['files']> {
  const { db } = scope.context;
  if (filters.roomId && !scope.roomIds.includes(filters.roomId)) return [];
  const isCandidate = and(
    buildSearchableCondition(db, scope.actor),
    filters.roomId ? matchFileHolder(db, eq(fileAttachments.roomId, filters.roomId)) : undefined,
    matchSenderAndDate(files.ownerId, files.createdAt, filters),
  );
  const matches = await findExactThenRelaxed(terms, limit, (requiredTerms) =>
    db
      .select()
      .from(files)
      .where(and(isCandidate, matchDocument(db, documentSections.fileId, files.id, requiredTerms)))
      .orderBy(desc(files.createdAt), files.id)
      .limit(limit),
  );
  const page = matches.slice(offset);
  const sectionById = await findBestSections(db, documentSections.fileId, page, terms.relaxed);
  const sourceById = await findFileSources(
    scope,
    page.map(({ id }) => id),
  );
  return page.map((file) => ({
    ...fileSummarySchema.parse(file),
    ownerId: file.ownerId,
    createdAt: file.createdAt,
    source: sourceById.get(file.id) ?? null,
    heading: highlightText(file.name, terms.relaxed),
    snippet: createSnippet(sectionById.get(file.id) ?? '', terms.relaxed),
  }));
}

export async function searchPosts(
  { context: { db }, actor }: SearchScope,
  { terms, filters, offset, limit }: GroupRequest,
): Promise<SearchResults['posts']> {
  if (filters.roomId) return [];
  const isCandidate = and(
    eq(posts.workspaceId, actor.workspaceId),
    matchSenderAndDate(posts.authorId, posts.createdAt, filters),
  );
  const matches = await findExactThenRelaxed(terms, limit, (requiredTerms) =>
    db
      .select({ id: posts.id, authorId: posts.authorId, title: posts.title, createdAt: posts.createdAt })
      .from(posts)
      .where(and(isCandidate, matchDocument(db, documentSections.postId, posts.id, requiredTerms)))
      .orderBy(desc(posts.ordinal))
      .limit(limit),
  );
  const page = matches.slice(offset);
  const sectionById = await findBestSections(db, documentSections.postId, page, terms.relaxed);
  return page.map((post) => ({
    ...post,
    heading: highlightText(post.title, terms.relaxed),
    snippet: createSnippet(sectionById.get(post.id) ?? '', terms.relaxed),
  }));
}
