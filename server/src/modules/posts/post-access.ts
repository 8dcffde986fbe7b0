import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { POSTS_TOPIC } from '@/contract/posts';
import type { Actor, ServerContext } from '../../context';
import { type Executor, runTransaction, type Transaction } from '../../db/database';
import { ApiError, createNotFoundError } from '../../errors/api-error';
import { publishChange } from '../../realtime/change-notices';
import { type PostRow, posts } from './posts.tables';

function matchPost(actor: Actor, postId: string): SQL | undefined {
  return and(eq(posts.id, postId), eq(posts.workspaceId, actor.workspaceId), isNull(posts.deletedAt));
}

export async function getReadablePost(executor: Executor, actor: Actor, postId: string): Promise<PostRow> {
  const [post] = await executor.select().from(posts).where(matchPost(actor, postId));
  if (!post) throw createNotFoundError('Post');
  return post;
}

/** Runs `operation` with the post's row locked, and notifies the workspace after the commit. */
export function changePost<Result>(
  context: ServerContext,
  actor: Actor,
  postId: string,
  operation: (tx: Transaction, post: PostRow) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context.db, async (tx) => {
    const [post] = await tx.select().from(posts).where(matchPost(actor, postId)).for('update');
    if (!post) throw createNotFoundError('Post');
    tx.afterCommit(() => publishChange(context, 'workspace', actor.workspaceId, POSTS_TOPIC));
    return operation(tx, post);
  });
}

export function assertAuthorOrAdmin(actor: Actor, authorId: string): void {
  if (authorId !== actor.memberId && actor.role !== 'admin') {
    throw new ApiError('forbidden', 'Only the author or an admin may delete this.');
  }
}
