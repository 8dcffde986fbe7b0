import { and, eq, isNull } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { ServerContext } from '../../context';
import { matchIds } from '../../db/arrays';
import { defineJob, defineJobWorker, enqueueJobs } from '../../jobs/job';
import { members } from '../members/members.tables';
import { type PostRow, posts } from '../posts/posts.tables';
import { notifyOfPostActivity, type PostActivity } from './event-notifications';
import { postPins } from './notifications.tables';

/** Bounds how long notifying a large workspace blocks the event loop at a time. */
const RECIPIENT_BATCH_SIZE = 250;

/** It has no retries, which would notify the earlier batches twice. */
export const pinnedPostJob = defineJob<{ postId: string; adminId: string }>({
  name: 'pinned-post',
  options: { retryLimit: 0 },
});

export const pinnedPostWorker = defineJobWorker(pinnedPostJob, async (context, { postId, adminId }) => {
  const { db } = context;
  const [post] = await db
    .select()
    .from(posts)
    .where(and(eq(posts.id, postId), eq(posts.pinned, true), isNull(posts.deletedAt)));
  if (!post) return;
  const activity: PostActivity = { type: 'pinnedPost', post, senderId: adminId, preview: post.title };
  const rows = await db
    .select({ id: members.id })
    .from(members)
    .where(eq(members.workspaceId, post.workspaceId));
  const memberIds = rows.map(({ id }) => id);
  for (const batch of chunk(memberIds, RECIPIENT_BATCH_SIZE)) {
    await notifyOfPostActivity(context, activity, matchIds(members.id, batch));
  }
});

/** Records the pin for off-hours summaries, and queues the notifications so that the admin does not wait. */
export async function queuePinNotifications(
  context: ServerContext,
  { post, adminId }: { post: PostRow; adminId: string },
): Promise<void> {
  const pin = { postId: post.id, adminId, pinnedAt: context.clock.now().toISOString() };
  await context.db.insert(postPins).values(pin).onConflictDoUpdate({ target: postPins.postId, set: pin });
  await enqueueJobs(context, context.db, pinnedPostJob, [{ postId: post.id, adminId }]);
}
