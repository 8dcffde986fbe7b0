import { and, eq, ne, not } from 'drizzle-orm';
import { typingEvent } from '@/contract/presence';
import type { EventPayload } from '@/contract/socket-event';
import type { ServerContext } from '../../context';
import { defineRateLimit } from '../../rate-limits/rate-limit';
import { emitEvent } from '../../realtime/broadcast';
import { getJoinedRoom } from '../rooms/room-access';
import { roomMembers } from '../rooms/rooms.tables';

const typingLimit = defineRateLimit({
  name: 'typing-per-member',
  maxCount: 30,
  windowSeconds: 10,
  store: 'memory',
  isScaled: true,
});

export async function relayTyping(
  context: ServerContext,
  typing: EventPayload<typeof typingEvent>,
): Promise<void> {
  const { roomId, memberId } = typing;
  await typingLimit.consumePoint(context, memberId);
  const room = await getJoinedRoom(context.db, memberId, roomId);
  if (room.isLarge || room.archived) return;
  const others = await context.db
    .select({ id: roomMembers.memberId })
    .from(roomMembers)
    .where(and(eq(roomMembers.roomId, roomId), not(roomMembers.hasLeft), ne(roomMembers.memberId, memberId)));
  const recipientIds = others.map(({ id }) => id);
  emitEvent(context, 'member', recipientIds, typingEvent, typing);
}
