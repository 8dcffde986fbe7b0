import { and, eq, ne } from 'drizzle-orm';
import type { Message } from '@/contract/messages';
import { decideNotification, getMessageReason } from '@/contract/notification-rule';
import type { OffHours } from '@/contract/notifications';
import type { NotificationLevel } from '@/contract/rooms';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { ApiError } from '../../errors/api-error';
import { defineRateLimit } from '../../rate-limits/rate-limit';
import { changeCall } from '../calls/call-transaction';
import { members } from '../members/members.tables';
import { assertNotDeleted, getReadableMessage } from '../messages/message-access';
import { getJoinedRoom } from '../rooms/room-access';
import { roomMembers, rooms } from '../rooms/rooms.tables';
import { deliverNotifications } from './delivery';
import { loadMessageDescriber, type RoomMessage } from './message-content';
import { notificationStates, urgentMessages } from './notifications.tables';
import { IS_MEMBER_STATE, type Recipient, recipientColumns } from './recipients';

const urgentLimit = defineRateLimit({
  name: 'urgent-notifications-per-chat',
  maxCount: 5,
  windowSeconds: 60 * 60,
  store: 'database',
  isScaled: false,
});

type Peer = Recipient & { room: RoomMessage['room']; level: NotificationLevel; offHours: OffHours | null };

/** Returns the other member of a direct chat, if that member is active. */
async function findPeer(db: Database, memberId: string, roomId: string): Promise<Peer | undefined> {
  const [peer] = await db
    .select({
      ...recipientColumns,
      room: { workspaceId: rooms.workspaceId, type: rooms.type, name: rooms.name },
      level: roomMembers.notificationLevel,
      offHours: notificationStates.offHours,
    })
    .from(rooms)
    .innerJoin(roomMembers, and(eq(roomMembers.roomId, rooms.id), ne(roomMembers.memberId, memberId)))
    .innerJoin(members, and(eq(members.id, roomMembers.memberId), eq(members.status, 'active')))
    .leftJoin(notificationStates, IS_MEMBER_STATE)
    .where(and(eq(rooms.id, roomId), eq(rooms.type, 'direct')));
  return peer;
}

export async function getPeerOffHours(
  db: Database,
  memberId: string,
  roomId: string,
): Promise<OffHours | null> {
  await getJoinedRoom(db, memberId, roomId);
  return (await findPeer(db, memberId, roomId))?.offHours ?? null;
}

function ringPeer(context: ServerContext, peer: Peer, roomId: string, callId: string): Promise<void> {
  return changeCall(context, roomId, (call) =>
    call.id === callId && call.state === 'ringing' ? { ...call, ringingMemberIds: [peer.memberId] } : call,
  );
}

async function deliverUrgentMessage(context: ServerContext, peer: Peer, message: Message): Promise<void> {
  const { memberId, room, level, isOffHours } = peer;
  const reason = getMessageReason(message, memberId, { roomType: room.type, isThreadFollower: false });
  if (decideNotification({ reason, level, isOffHours, isUrgent: true }) !== 'notify') return;
  const describeMessage = await loadMessageDescriber(context.db, [{ room, message }]);
  const notification = { ...describeMessage({ room, message }), type: 'urgentMessage' } as const;
  deliverNotifications(context, [{ recipient: peer, notification }]);
}

/** Does nothing if the peer is not in off hours or the message is already urgent, so a retry is safe. */
export async function notifyAnyway(
  context: ServerContext,
  senderId: string,
  messageId: string,
): Promise<void> {
  const { db } = context;
  const message = await getReadableMessage(db, senderId, messageId);
  const { roomId, systemEvent } = message;
  const peer = await findPeer(db, senderId, roomId);
  if (!peer || message.senderId !== senderId) {
    throw new ApiError('forbidden', 'Only the sender of a message in a direct chat can make it urgent.');
  }
  assertNotDeleted(message);
  if (!peer.isOffHours) return;

  await urgentLimit.consumePoint(context, `${senderId}:${roomId}`);
  const { rowCount } = await db.insert(urgentMessages).values({ messageId }).onConflictDoNothing();
  if (rowCount === 0) return;
  if (systemEvent?.type === 'call_started') await ringPeer(context, peer, roomId, systemEvent.callId);
  else await deliverUrgentMessage(context, peer, message);
}
