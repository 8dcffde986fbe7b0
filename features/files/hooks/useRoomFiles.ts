import { useInfiniteQuery } from '@tanstack/react-query';
import { listRoomFiles } from '@/api/files/files.api';
import { ROOM_FILES_PAGE_SIZE, type RoomFile } from '@/contract/files';
import { createPagedList, type PagedList } from '@/lib/hooks/chat';

/** Not cached after unmount, so that a deleted message's file is never listed again. */
export function useRoomFiles(roomId: string): PagedList<RoomFile> {
  const query = useInfiniteQuery({
    queryKey: ['room-files', roomId],
    queryFn: ({ pageParam }) => listRoomFiles(roomId, pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page[ROOM_FILES_PAGE_SIZE - 1]?.seq,
    select: ({ pages }) => pages.flat(),
    gcTime: 0,
  });
  return createPagedList(query);
}
