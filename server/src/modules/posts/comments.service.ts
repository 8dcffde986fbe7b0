import { and, desc, eq, lt } from 'drizzle-orm';
import { COMMENT_PAGE_SIZE, type CommentPage, type PostComment } from '@/contract/posts';
import type { Actor, ServerContext } from '../../context';
import { type Executor, getFirstRow } from '../../db/database';
import { createNotFoundError } from '../../errors/api-error';
import { publishDomainEvent } from '../../events/domain-events';
import { recordAuditEntry } from '../audit/audit.service';
import { assertAuthorOrAdmin, changePost, getReadablePost } from './post-access';
import { commentCreatedEvent } from './posts.events';
import { postComments, posts } from './posts.tables';

export async function listComments(
  executor: Executor,
  actor: Actor,
  postId: string,
  before = Number.MAX_SAFE_INTEGER,
): Promise<CommentPage> {
  await getReadablePost(executor, actor, postId);
  const comments = await executor
    .select()
    .from(postComments)
    .where(and(eq(postComments.postId, postId), lt(postComments.ordinal, before)))
    .orderBy(desc(postComments.ordinal))
    .limit(COMMENT_PAGE_SIZE);
  return { comments, nextCursor: comments[COMMENT_PAGE_SIZE - 1]?.ordinal ?? null };
}

export function createComment(
  context: ServerContext,
  actor: Actor,
  postId: string,
  body: string,
): Promise<PostComment> {
  return changePost(context, actor, postId, async (tx, post) => {
    const comment = await tx
      .insert(postComments)
      .values({ postId, authorId: actor.memberId, body, createdAt: context.clock.now().toISOString() })
      .returning()
      .then(getFirstRow);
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
    const [comment] = await tx
      .select()
      .from(postComments)
      .where(and(eq(postComments.id, commentId), eq(postComments.postId, postId)));
    if (!comment) throw createNotFoundError('Comment');
    assertAuthorOrAdmin(actor, comment.authorId);
    await tx.delete(postComments).where(eq(postComments.id, commentId));
    await tx
      .update(posts)
      .set({ commentCount: commentCount - 1 })
      .where(eq(posts.id, postId));
    if (comment.authorId !== actor.memberId) {
      await recordAuditEntry(context, tx, actor, { action: 'comment_removed', values: { title } });
    }
  });
}
