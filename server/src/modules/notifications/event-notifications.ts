import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { Call } from '@/contract/calls';
import { flattenBody } from '@/contract/message-preview';
import { decideNotification } from '@/contract/notification-rule';
import type { AppNotification } from '@/contract/notifications';
import type { PostComment } from '@/contract/posts';
import type { Room } from '@/contract/rooms';
import type { ServerContext } from '../../context';
import { matchIds } from '../../db/arrays';
import { getMember } from '../members/directory.service';
import { members } from '../members/members.tables';
import type { PostRow } from '../posts/posts.tables';
import { deliverNotifications } from './delivery';
import { listRecipients } from './recipients';

export type PostActivity = {
  type: 'pinnedPost' | 'comment';
  post: PostRow;
  senderId: string;
  preview: string;
};

/** `memberIds` have already passed the rule, in `selectMembersToRing` or `notifyAnyway`. */
export async function notifyOfCall(
  context: ServerContext,
  { call, room, memberIds }: { call: Call; room: Room; memberIds: string[] },
): Promise<void> {
  const { name: senderName } = await getMember(context.db, room.workspaceId, call.startedBy);
  const recipients = await listRecipients(context.db, matchIds(members.id, memberIds));
  const notification: AppNotification = {
    type: 'call',
    callId: call.id,
    roomId: room.id,
    roomName: room.name,
    senderName,
  };
  const deliveries = recipients.map((recipient) => ({ recipient, notification }));
  deliverNotifications(context, deliveries);
}

export async function notifyOfPostActivity(
  context: ServerContext,
  { type, post, senderId, preview }: PostActivity,
  memberCondition: SQL,
): Promise<void> {
  const { name: senderName } = await getMember(context.db, post.workspaceId, senderId);
  const recipients = await listRecipients(context.db, and(memberCondition, ne(members.id, senderId)));
  const deliveries = recipients
    .filter(({ isOffHours }) => decideNotification({ reason: type, isOffHours }) === 'notify')
    .map((recipient) => ({ recipient, notification: { type, postId: post.id, senderName, preview } }));
  deliverNotifications(context, deliveries);
}

export function notifyOfComment(
  context: ServerContext,
  { post, comment }: { post: PostRow; comment: PostComment },
): Promise<void> {
  const activity: PostActivity = {
    type: 'comment',
    post,
    senderId: comment.authorId,
    preview: flattenBody(comment.body),
  };
  return notifyOfPostActivity(context, activity, eq(members.id, post.authorId));
}
