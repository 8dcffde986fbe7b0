import { and, desc, eq, isNull, lt, type SQL } from 'drizzle-orm';
import { COMMENT_PAGE_SIZE, type CommentPage, type PostComment } from '@/contract/posts';
import type { Actor, ServerContext } from '../../context';
import type { Executor } from '../../db/database';
import { splitPage } from '../../db/pages';
import { createRowId } from '../../db/row-id';
import { createNotFoundError } from '../../errors/api-error';
import { publishDomainEvent } from '../../events/domain-events';
import { recordAuditEntry } from '../audit/audit.service';
import { assertAuthorOrAdmin, changePost, getReadablePost } from './post-access';
import { commentCreatedEvent } from './posts.events';
import { postComments, posts } from './posts.tables';

function matchComments(postId: string): SQL | undefined {
  return and(eq(postComments.postId, postId), isNull(postComments.deletedAt));
}

async function getComment(executor: Executor, postId: string, commentId: string): Promise<PostComment> {
  const [comment] = await executor
    .select()
    .from(postComments)
    .where(and(eq(postComments.id, commentId), matchComments(postId)));
  if (!comment) throw createNotFoundError('Comment');
  return comment;
}

export async function listComments(
  executor: Executor,
  actor: Actor,
  postId: string,
  before = Number.MAX_SAFE_INTEGER,
): Promise<CommentPage> {
  await getReadablePost(executor, actor, postId);
  const rows = await executor
    .select()
    .from(postComments)
    .where(and(matchComments(postId), lt(postComments.ordinal, before)))
    .orderBy(desc(postComments.ordinal))
    .limit(COMMENT_PAGE_SIZE + 1);
  const { page, nextCursor } = splitPage(rows, COMMENT_PAGE_SIZE, (row) => row.ordinal);
  return { comments: page, nextCursor };
}

export function createComment(
  context: ServerContext,
  actor: Actor,
  postId: string,
  body: string,
  clientId?: string,
): Promise<PostComment> {
  const id = createRowId(actor.memberId, clientId);
  return changePost(context, actor, postId, async (tx, post) => {
    const [comment] = await tx
      .insert(postComments)
      .values({ id, postId, authorId: actor.memberId, body, createdAt: context.clock.now().toISOString() })
      .onConflictDoNothing()
      .returning();
    if (!comment) return getComment(tx, postId, id);
    await tx
      .update(posts)
      .set({ commentCount: post.commentCount + 1 })
      .where(eq(posts.id, postId));
    tx.afterCommit(() => publishDomainEvent(context, commentCreatedEvent, { post, comment }));
    return comment;
  });
}

export function deleteComment(
  context: ServerContext,
  actor: Actor,
  postId: string,
  commentId: string,
): Promise<void> {
  return changePost(context, actor, postId, async (tx, { commentCount, title }) => {
    const comment = await getComment(tx, postId, commentId);
    assertAuthorOrAdmin(actor, comment.authorId);
    await tx
      .update(postComments)
      .set({ deletedAt: context.clock.now().toISOString() })
      .where(eq(postComments.id, commentId));
    await tx
      .update(posts)
      .set({ commentCount: commentCount - 1 })
      .where(eq(posts.id, postId));
    if (comment.authorId !== actor.memberId) {
      await recordAuditEntry(context, tx, actor, { action: 'comment_removed', values: { title } });
    }
  });
}
