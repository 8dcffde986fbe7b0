import { useInfiniteQuery } from '@tanstack/react-query';
import { listActivity } from '@/api/messages/messages.api';
import { isMemberMentioned } from '@/contract/mentions';
import type { ActivityItem } from '@/contract/messages';
import { membershipChangedEvent, patchEvents } from '@/contract/sync';
import { chatKeys, createPagedList, type PagedList, useChatServices } from '@/lib/hooks/chat';
import { useLiveRefetch } from '@/lib/hooks/query/useLiveRefetch';
import { useCurrentMember } from '@/lib/hooks/useSession';
import { combineSubscriptions } from '@/services/socket';

/** The member's mentions and thread replies, kept current while the screen has focus. */
export function useActivity(): PagedList<ActivityItem> {
  const { socket } = useChatServices();
  const memberId = useCurrentMember().id;
  const query = useInfiniteQuery({
    queryKey: chatKeys.activity,
    queryFn: ({ pageParam }) => listActivity(pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    // A kept page could show the text of a message that was deleted since.
    gcTime: 0,
  });

  useLiveRefetch(query.refetch, (scheduleRefetch) =>
    combineSubscriptions(
      socket.subscribeToEvent(membershipChangedEvent, scheduleRefetch),
      socket.subscribeToEvent(patchEvents.roomChanged, scheduleRefetch),
      socket.subscribeToEvent(patchEvents.messageNew, ({ messages }) => {
        if (messages.some((message) => message.parentId || isMemberMentioned(message, memberId)))
          scheduleRefetch();
      }),
    ),
  );

  return createPagedList(query);
}
