import type { Message } from '@/contract/messages';
import type { Membership, Room } from '@/contract/rooms';
import type { RoomCursor } from '@/contract/sync';
import { getRoomBadge, type RoomBadge } from '@/contract/unread';
import { getTimelineId, MAIN_TIMELINE_ID, type RoomState } from './room-state';
import { findRange, LATEST_SEQ, type SeqRange } from './seq-ranges';

/** Where a timeline opens. With neither field, at its newest message. */
export type TimelineAnchor = { anchorMessageId?: string | null; anchorSeq?: number | null };

export type RoomSummary = RoomBadge & {
  room: Room;
  membership: Membership;
  /** The newest top-level message. */
  lastMessage: Message | undefined;
  lastActivityAt: string;
};

export function getRoomCursor({ lastSeq, rev, membershipRev }: RoomState): RoomCursor {
  return { seq: lastSeq, rev, membershipRev };
}

export function findMessage(state: RoomState, messageId: string): Message | undefined {
  return state.messages.findLast(({ id }) => id === messageId);
}

export function listRangeMessages(messages: Message[], timelineId: string, range: SeqRange): Message[] {
  return messages.filter(
    ({ parentId, seq }) =>
      getTimelineId(parentId) === timelineId && range.fromSeq <= seq && seq <= range.toSeq,
  );
}

/** `undefined` until the anchor's row is loaded. In the main timeline, a reply is represented by its parent. */
export function getAnchorSeq(
  state: RoomState,
  timelineId: string,
  anchor: TimelineAnchor,
): number | undefined {
  if (!anchor.anchorMessageId) return anchor.anchorSeq ?? LATEST_SEQ;
  const message = findMessage(state, anchor.anchorMessageId);
  if (message?.parentId && timelineId === MAIN_TIMELINE_ID) return findMessage(state, message.parentId)?.seq;
  return message?.seq;
}

export function findAnchorRange(
  state: RoomState,
  timelineId: string,
  anchor: TimelineAnchor = {},
): SeqRange | undefined {
  const anchorSeq = getAnchorSeq(state, timelineId, anchor);
  return anchorSeq === undefined ? undefined : findRange(state.loadedRanges[timelineId], anchorSeq);
}

function computeRoomSummary({ room, membership, messages, readSeqs }: RoomState): RoomSummary {
  const lastMessage = messages.findLast(({ parentId }) => parentId === null);
  const readSeq = readSeqs[MAIN_TIMELINE_ID] ?? 0;
  // Only replies follow the newest top-level message, so reading it clears the badge without the server.
  const lastReadSeq = readSeq >= (lastMessage?.seq ?? 0) ? LATEST_SEQ : readSeq;
  const badge = getRoomBadge({ ...membership, lastReadSeq }, messages);
  return {
    ...badge,
    room,
    membership,
    lastMessage,
    lastActivityAt: lastMessage?.createdAt ?? room.createdAt,
  };
}

const summaryByState = new WeakMap<RoomState, RoomSummary>();

/** Memoised, because the list and the tab's total read every room after a change to any one. */
export function getRoomSummary(state: RoomState): RoomSummary {
  const summary = summaryByState.get(state) ?? computeRoomSummary(state);
  summaryByState.set(state, summary);
  return summary;
}
