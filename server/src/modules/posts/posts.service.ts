import { and, desc, eq, isNull, lt, type SQL } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { WithClientId } from '@/contract/fields';
import {
  MAX_PINNED_POSTS,
  type Post,
  POST_PAGE_SIZE,
  type PostContent,
  type PostPage,
  POSTS_TOPIC,
} from '@/contract/posts';
import type { Actor, ServerContext } from '../../context';
import { type Executor, getFirstRow, runTransaction, type Transaction } from '../../db/database';
import { splitPage } from '../../db/pages';
import { createRowId } from '../../db/row-id';
import { ApiError } from '../../errors/api-error';
import { publishDomainEvent } from '../../events/domain-events';
import { publishChange } from '../../realtime/change-notices';
import { recordAuditEntry } from '../audit/audit.service';
import { detachFiles, getFileSummaries, replaceFiles } from '../files/attachments.service';
import { indexDocument, unindexDocument } from '../search/indexing/document-index.service';
import { stripMarkdown } from '../search/text/markdown-text';
import { assertAuthorOrAdmin, changePost, getReadablePost } from './post-access';
import { postPinnedEvent } from './posts.events';
import { type PostRow, posts } from './posts.tables';

function matchPinState(workspaceId: string, pinned: boolean): SQL | undefined {
  return and(eq(posts.workspaceId, workspaceId), eq(posts.pinned, pinned), isNull(posts.deletedAt));
}

async function serializePosts(executor: Executor, rows: PostRow[]): Promise<Post[]> {
  const fileById = await getFileSummaries(
    executor,
    rows.flatMap((row) => row.fileIds),
  );
  return rows.map((row) => ({ ...row, files: row.fileIds.flatMap((id) => fileById.get(id) ?? []) }));
}

export async function listPosts(executor: Executor, workspaceId: string, before?: number): Promise<PostPage> {
  const isFirstPage = before === undefined;
  const pinnedRows = isFirstPage
    ? await executor.select().from(posts).where(matchPinState(workspaceId, true)).orderBy(desc(posts.ordinal))
    : [];
  const rows = await executor
    .select()
    .from(posts)
    .where(and(matchPinState(workspaceId, false), isFirstPage ? undefined : lt(posts.ordinal, before)))
    .orderBy(desc(posts.ordinal))
    .limit(POST_PAGE_SIZE + 1);
  const { page, nextCursor } = splitPage(rows, POST_PAGE_SIZE, (row) => row.ordinal);
  return { posts: await serializePosts(executor, [...pinnedRows, ...page]), nextCursor };
}

export async function getPost(executor: Executor, actor: Actor, postId: string): Promise<Post> {
  return getFirstRow(await serializePosts(executor, [await getReadablePost(executor, actor, postId)]));
}

/** Updates the post's attachments and search index to match its row. */
async function linkContent(
  context: ServerContext,
  tx: Transaction,
  actor: Actor,
  post: PostRow,
): Promise<Post> {
  const files = await replaceFiles(context, tx, actor, post.fileIds, { type: 'post', id: post.id });
  await indexDocument(
    tx,
    { workspaceId: post.workspaceId, postId: post.id },
    post.title,
    stripMarkdown(post.body),
  );
  return { ...post, files };
}

export function createPost(
  context: ServerContext,
  actor: Actor,
  { clientId, ...content }: WithClientId<PostContent>,
): Promise<Post> {
  const { workspaceId, memberId: authorId } = actor;
  const id = createRowId(authorId, clientId);
  const now = context.clock.now().toISOString();
  return runTransaction(context.db, async (tx) => {
    const [post] = await tx
      .insert(posts)
      .values({
        ...content,
        id,
        fileIds: uniq(content.fileIds),
        workspaceId,
        authorId,
        createdAt: now,
        updatedAt: now,
      })
      .onConflictDoNothing()
      .returning();
    if (!post) return getPost(tx, actor, id);
    tx.afterCommit(() => publishChange(context, 'workspace', workspaceId, POSTS_TOPIC));
    return linkContent(context, tx, actor, post);
  });
}

export function editPost(
  context: ServerContext,
  actor: Actor,
  postId: string,
  content: PostContent,
): Promise<Post> {
  return changePost(context, actor, postId, async (tx, { authorId }) => {
    if (authorId !== actor.memberId) throw new ApiError('forbidden', 'Only the author may edit a post.');
    const post = await tx
      .update(posts)
      .set({ ...content, fileIds: uniq(content.fileIds), updatedAt: context.clock.now().toISOString() })
      .where(eq(posts.id, postId))
      .returning()
      .then(getFirstRow);
    return linkContent(context, tx, actor, post);
  });
}

export function pinPost(
  context: ServerContext,
  actor: Actor,
  postId: string,
  pinned: boolean,
): Promise<Post> {
  return changePost(context, actor, postId, async (tx, post) => {
    if (post.pinned === pinned) return getPost(tx, actor, postId);
    if (pinned && (await tx.$count(posts, matchPinState(actor.workspaceId, true))) >= MAX_PINNED_POSTS) {
      throw new ApiError('pinned_post_limit_reached', `At most ${MAX_PINNED_POSTS} posts can be pinned.`);
    }
    await tx.update(posts).set({ pinned }).where(eq(posts.id, postId));
    const action = pinned ? 'post_pinned' : 'post_unpinned';
    await recordAuditEntry(context, tx, actor, { action, values: { title: post.title } });
    if (pinned)
      tx.afterCommit(() => publishDomainEvent(context, postPinnedEvent, { post, adminId: actor.memberId }));
    return getPost(tx, actor, postId);
  });
}

export function deletePost(context: ServerContext, actor: Actor, postId: string): Promise<void> {
  return changePost(context, actor, postId, async (tx, { authorId, title }) => {
    assertAuthorOrAdmin(actor, authorId);
    await detachFiles(context, tx, postId);
    await unindexDocument(tx, { postId });
    await tx.update(posts).set({ deletedAt: context.clock.now().toISOString() }).where(eq(posts.id, postId));
    if (authorId !== actor.memberId) {
      await recordAuditEntry(context, tx, actor, { action: 'post_removed', values: { title } });
    }
  });
}
