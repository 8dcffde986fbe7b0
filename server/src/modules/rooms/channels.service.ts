import { and, eq, not, sql } from 'drizzle-orm';
import { type ChannelListing, ROOM_LIST_PAGE_SIZE } from '@/contract/rooms';
import type { Actor, ServerContext } from '../../context';
import { splitPage } from '../../db/pages';
import { matchMembership, serializeRoom } from './room-access';
import { roomMembers, rooms } from './rooms.tables';

export async function listChannels(
  { db }: ServerContext,
  actor: Actor,
  { q: searchText, after }: { q: string; after?: string },
): Promise<{ channels: ChannelListing[]; nextCursor: string | null }> {
  const sortName = sql`lower(${rooms.name})`;
  const isVisible = and(eq(rooms.workspaceId, actor.workspaceId), sql`${rooms.isPublic}`);
  const isAfterCursor = sql`(${sortName}, ${rooms.id}) > (select ${sortName}, ${rooms.id} from ${rooms} where ${isVisible} and ${rooms.id} = ${after})`;
  const rows = await db
    .select({ room: rooms, memberId: roomMembers.memberId })
    .from(rooms)
    .leftJoin(roomMembers, matchMembership(actor.memberId, rooms.id))
    .where(
      and(
        isVisible,
        not(rooms.archived),
        sql`strpos(lower(concat_ws(' ', ${rooms.name}, ${rooms.topic})), lower(${searchText})) > 0`,
        isAfterCursor.if(after),
      ),
    )
    .orderBy(sortName, rooms.id)
    .limit(ROOM_LIST_PAGE_SIZE + 1);
  const { page, nextCursor } = splitPage(rows, ROOM_LIST_PAGE_SIZE, ({ room }) => room.id);
  const channels = page.map(({ room, memberId }) => ({
    ...serializeRoom(room),
    isMember: memberId !== null,
  }));
  return { channels, nextCursor };
}
