import { and, eq, not, or } from 'drizzle-orm';
import { compact, groupBy, memoize, uniq } from 'es-toolkit';
import { formatAlertPreview } from '@/contract/alert-text';
import type { Message } from '@/contract/messages';
import { decideNotification, getMessageReason, type NotificationReason } from '@/contract/notification-rule';
import type { NotificationLevel } from '@/contract/rooms';
import { definePerServer, type ServerContext } from '../../context';
import { matchIds } from '../../db/arrays';
import type { Database } from '../../db/database';
import { members } from '../members/members.tables';
import { threadFollowers, threadReads } from '../messages/messages.tables';
import type { RoomChange } from '../rooms/rooms.events';
import { roomMembers } from '../rooms/rooms.tables';
import { deliverToClosedApps, deliverToOpenApps, type Delivery } from './delivery';
import { loadMessageDescriber, type RoomMessage } from './message-content';
import { notificationStates } from './notifications.tables';
import { isPushEnabled, matchPushMembers } from './push.service';
import { IS_MEMBER_STATE, type Recipient, recipientColumns } from './recipients';

// An open app applies the rule to the messages that it receives. The server applies it in batches, for the two
// cases that a device cannot decide: the app is closed, or the reason is a thread that the member follows.

type RoomRecipient = Recipient & { roomId: string; level: NotificationLevel; lastReadSeq: number };
type Follower = { parentId: string; memberId: string; sinceSeq: number; lastReadSeq: number | null };
type Match = { recipient: RoomRecipient; roomMessage: RoomMessage };

/** The messages that this node committed since its last batch, by id. */
const getPendingMessages = definePerServer(() => new Map<string, RoomMessage>());

/** Runs for every commit of the send path, so it touches only memory. */
export function collectMessages(context: ServerContext, changes: RoomChange[]): void {
  const pendingMessages = getPendingMessages(context);
  const hasPush = isPushEnabled(context);
  for (const { room, patch, newMessages } of changes) {
    // A message that is edited or deleted before its batch must not be sent with the old text.
    for (const message of patch.messages) {
      if (pendingMessages.has(message.id)) pendingMessages.set(message.id, { room, message });
    }
    for (const message of newMessages) {
      if (hasPush || message.parentId) pendingMessages.set(message.id, { room, message });
    }
  }
}

async function listFollowers(db: Database, messages: Message[]): Promise<Follower[]> {
  const parentIds = uniq(compact(messages.map(({ parentId }) => parentId)));
  if (parentIds.length === 0) return [];
  const { parentId, memberId, sinceSeq } = threadFollowers;
  return db
    .select({ parentId, memberId, sinceSeq, lastReadSeq: threadReads.lastReadSeq })
    .from(threadFollowers)
    .leftJoin(threadReads, and(eq(threadReads.parentId, parentId), eq(threadReads.memberId, memberId)))
    .where(matchIds(parentId, parentIds));
}

function listRoomRecipients(
  context: ServerContext,
  roomIds: string[],
  followerIds: string[],
): Promise<RoomRecipient[]> {
  const { roomId, notificationLevel, lastReadSeq } = roomMembers;
  return context.db
    .select({ ...recipientColumns, roomId, level: notificationLevel, lastReadSeq })
    .from(roomMembers)
    .innerJoin(members, and(eq(members.id, roomMembers.memberId), eq(members.status, 'active')))
    .leftJoin(notificationStates, IS_MEMBER_STATE)
    .where(
      and(
        matchIds(roomId, roomIds),
        not(roomMembers.hasLeft),
        or(matchIds(members.id, followerIds), matchPushMembers(context)),
      ),
    );
}

/** Returns why the message notifies `recipient` now, or `null` if it is read, held or ignored. */
function getActiveReason(
  { room, message }: RoomMessage,
  recipient: RoomRecipient,
  followedThreads: Follower[],
): NotificationReason | null {
  const thread = followedThreads.find(({ parentId }) => parentId === message.parentId);
  const readSeq = thread ? (thread.lastReadSeq ?? 0) : recipient.lastReadSeq;
  if (message.seq <= readSeq) return null;
  const isThreadFollower = thread !== undefined && message.seq >= thread.sinceSeq;
  const reason = getMessageReason(message, recipient.memberId, { roomType: room.type, isThreadFollower });
  const { level, isOffHours } = recipient;
  return decideNotification({ reason, level, isOffHours }) === 'notify' ? reason : null;
}

async function createDeliveries(db: Database, matches: Match[]): Promise<Delivery[]> {
  if (matches.length === 0) return [];
  const roomMessages = uniq(matches.map(({ roomMessage }) => roomMessage));
  const describeMessage = memoize(await loadMessageDescriber(db, roomMessages));
  return matches.map(({ recipient, roomMessage }) => {
    const notification = describeMessage(roomMessage);
    const { alert } = roomMessage.message;
    const preview = alert ? formatAlertPreview(alert, recipient) : notification.preview;
    return { recipient, notification: { ...notification, preview } };
  });
}

/** Notifies of the newest pending message per member and room, in a fixed number of queries. */
export async function flushMessageBatch(context: ServerContext): Promise<void> {
  const pendingMessages = getPendingMessages(context);
  const batch = [...pendingMessages.values()];
  if (batch.length === 0) return;
  pendingMessages.clear();

  const batchByRoomId = groupBy(batch, ({ message }) => message.roomId);
  const followers = await listFollowers(
    context.db,
    batch.map(({ message }) => message),
  );
  const threadsByMemberId = groupBy(followers, ({ memberId }) => memberId);
  const recipients = await listRoomRecipients(
    context,
    Object.keys(batchByRoomId),
    Object.keys(threadsByMemberId),
  );

  function listNewestMatches(
    candidates: RoomRecipient[],
    isIncluded: (reason: NotificationReason | null) => boolean,
  ): Match[] {
    return candidates.flatMap((recipient) => {
      const threads = threadsByMemberId[recipient.memberId] ?? [];
      const roomMessage = batchByRoomId[recipient.roomId]?.findLast((entry) =>
        isIncluded(getActiveReason(entry, recipient, threads)),
      );
      return roomMessage ? { recipient, roomMessage } : [];
    });
  }

  const followingRecipients = recipients.filter(({ memberId }) => memberId in threadsByMemberId);
  const replyMatches = listNewestMatches(followingRecipients, (reason) => reason === 'threadReply');
  deliverToOpenApps(context, await createDeliveries(context.db, replyMatches));
  if (!isPushEnabled(context)) return;
  const allMatches = listNewestMatches(recipients, (reason) => reason !== null);
  deliverToClosedApps(context, await createDeliveries(context.db, allMatches));
}
