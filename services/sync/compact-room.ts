import type { Message } from '@/contract/messages';
import type { Membership } from '@/contract/rooms';
import { getRoomBadge } from '@/contract/unread';
import { pick } from '@/tree-shaken/es-toolkit';
import { findAnchorRange, listRangeMessages } from './room-selectors';
import { MAIN_TIMELINE_ID, type RoomState } from './room-state';
import { LATEST_SEQ, type SeqRange } from './seq-ranges';

type TimelineTail = { timelineId: string; range: SeqRange; messages: Message[] };

function getTimelineTail(state: RoomState, timelineId: string, maxCount: number): TimelineTail | undefined {
  const range = findAnchorRange(state, timelineId);
  if (!range) return undefined;
  const loadedMessages = listRangeMessages(state.messages, timelineId, range);
  const newestDropped = loadedMessages.at(-maxCount - 1);
  return {
    timelineId,
    range: newestDropped ? { fromSeq: newestDropped.seq + 1, toSeq: LATEST_SEQ } : range,
    messages: loadedMessages.slice(-maxCount),
  };
}

function listThreadTails(state: RoomState, parents: Message[], maxReplyCount: number): TimelineTail[] {
  const tails: TimelineTail[] = [];
  let freeCount = maxReplyCount;
  for (const parent of [...parents].reverse()) {
    const tail = freeCount > 0 ? getTimelineTail(state, parent.id, freeCount) : undefined;
    if (!tail) continue;
    tails.push(tail);
    freeCount -= tail.messages.length;
  }
  return tails;
}

/** Adds the unread messages below `fromSeq` to the stored counts, so that dropping them keeps the badge. */
function countDroppedMessages({ membership, messages }: RoomState, fromSeq: number): Membership {
  if (fromSeq - 1 <= membership.countedSeq) return membership;
  const droppedMessages = messages.filter(({ seq }) => seq < fromSeq);
  return { ...membership, ...getRoomBadge(membership, droppedMessages), countedSeq: fromSeq - 1 };
}

/** Keeps the newest `maxCount` top-level messages, and as many replies from their loaded threads. */
export function compactRoom(state: RoomState, maxCount: number): RoomState {
  const mainTail = getTimelineTail(state, MAIN_TIMELINE_ID, maxCount);
  if (!mainTail) return state;
  const tails = [mainTail, ...listThreadTails(state, mainTail.messages, maxCount)];
  const retainedMessages = new Set(tails.flatMap(({ messages }) => messages));
  return {
    ...state,
    baseRev: state.rev,
    membership: countDroppedMessages(state, mainTail.range.fromSeq),
    messages: state.messages.filter((message) => retainedMessages.has(message)),
    loadedRanges: Object.fromEntries(tails.map(({ timelineId, range }) => [timelineId, [range]])),
    readSeqs: pick(state.readSeqs, [MAIN_TIMELINE_ID, ...mainTail.messages.map(({ id }) => id)]),
  };
}
