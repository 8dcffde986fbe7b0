import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { listChannels } from '@/api/rooms/rooms.api';
import type { ChannelListing } from '@/contract/rooms';
import { chatKeys, createPagedList, type PagedList } from '@/lib/hooks/chat';

export function useChannelSearch(searchText: string): PagedList<ChannelListing> {
  return createPagedList(
    useInfiniteQuery({
      queryKey: chatKeys.getChannels(searchText),
      queryFn: ({ pageParam }) => listChannels(searchText, pageParam),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: ({ nextCursor }) => nextCursor,
      select: ({ pages }) => pages.flatMap(({ channels }) => channels),
      placeholderData: keepPreviousData,
    }),
  );
}
