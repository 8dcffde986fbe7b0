import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { range } from '@/tree-shaken/es-toolkit';
import { listUnreadCounts } from '@/api/messages/messages.api';
import { listRoomMembers } from '@/api/rooms/rooms.api';
import type { Message } from '@/contract/messages';
import { listUnreadMemberIds } from '@/contract/unread';
import type { MembersById } from '@/lib/hooks/query/members';
import type { RoomState } from '@/services/sync';
import { chatKeys } from './keys';
import { createPagedList, type PagedList } from '../query/paged-list';
import { useRoom, useRoomMemberIds, useRoomState } from './room-hooks';

/** A large room sends no receipts. Its counts are polled, with one request for this many adjacent messages. */
const SEQS_PER_REQUEST = 20;
const POLL_INTERVAL_MS = 30_000;

function listActiveUnreadIds(message: Message, { members }: RoomState, membersById: MembersById): string[] {
  return listUnreadMemberIds(message, members, (memberId) => membersById.get(memberId)?.status === 'active');
}

/** How many active members have not read a message in a large room. */
export function usePolledUnreadCount({ roomId, seq }: Message): number {
  const firstSeq = seq - (seq % SEQS_PER_REQUEST);
  const lastSeq = useRoomState(roomId, (state) => Math.min(state.lastSeq, firstSeq + SEQS_PER_REQUEST - 1));
  const { data: unreadCount } = useQuery({
    queryKey: chatKeys.getRoomResource(roomId, 'unread-counts', { firstSeq, lastSeq }),
    queryFn: () => listUnreadCounts(roomId, range(firstSeq, Math.max(lastSeq ?? seq, seq) + 1)),
    select: (counts) => counts.find((count) => count.seq === seq)?.unreadCount,
    enabled: lastSeq !== undefined,
    refetchInterval: POLL_INTERVAL_MS,
    placeholderData: keepPreviousData,
  });
  return unreadCount ?? 0;
}

/** How many active members have not read a message in a room that sends receipts. */
export function useSyncedUnreadCount(message: Message): number {
  const unreadCount = useRoomState(
    message.roomId,
    (state, membersById) => listActiveUnreadIds(message, state, membersById).length,
  );
  return unreadCount ?? 0;
}

/** Returns `syncedIds`, or in a large room pages the same list from the server. */
function useMemberIdList(
  roomId: string,
  syncedIds: string[] | undefined,
  unreadSeq?: number,
): PagedList<string> {
  const room = useRoom(roomId);
  const query = useInfiniteQuery({
    queryKey: chatKeys.getRoomResource(roomId, 'members', { unreadSeq, roomRev: room?.rev }),
    queryFn: ({ pageParam }) => listRoomMembers(roomId, { after: pageParam, unreadSeq }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ members }) => members.map(({ memberId }) => memberId)),
    enabled: room?.isLarge === true,
    placeholderData: keepPreviousData,
  });
  const list = createPagedList(query);
  return room?.isLarge ? list : { ...list, data: syncedIds };
}

export function useRoomMemberList(roomId: string): PagedList<string> {
  return useMemberIdList(roomId, useRoomMemberIds(roomId));
}

/** Who has not read `message`. */
export function useUnreadMemberList(message: Message): PagedList<string> {
  const syncedIds = useRoomState(message.roomId, (state, membersById) =>
    listActiveUnreadIds(message, state, membersById),
  );
  return useMemberIdList(message.roomId, syncedIds, message.seq);
}
