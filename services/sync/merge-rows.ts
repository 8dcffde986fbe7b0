import { sortBy, uniqBy } from '@/tree-shaken/es-toolkit';
import type { Message, ThreadRead } from '@/contract/messages';
import type { Membership, RoomMember } from '@/contract/rooms';
import { isNewerMembership } from '@/contract/sync';
import { MAIN_TIMELINE_ID, type RoomState } from './room-state';

/** The index of the first of the sorted `messages` whose `seq` is at least `seq`, by binary search. */
function findSeqIndex(messages: Message[], seq: number): number {
  let lowIndex = 0;
  let highIndex = messages.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((messages[middleIndex]?.seq ?? seq) < seq) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** The higher `rev` wins. Rows that do not change keep their identity, so that they do not render again. */
export function mergeMessages(state: RoomState, incoming: Message[]): RoomState {
  if (incoming.length === 0) return state;
  const messages = [...state.messages];
  let hasChanged = false;
  for (const message of incoming) {
    const index = findSeqIndex(messages, message.seq);
    const storedMessage = messages[index];
    const isStored = storedMessage?.id === message.id;
    if (isStored && storedMessage.rev >= message.rev) continue;
    messages.splice(index, isStored ? 1 : 0, message);
    hasChanged = true;
  }
  return hasChanged ? { ...state, messages } : state;
}

/** Member rows arrive only in patches, which are applied in order, so an incoming row is never older. */
export function mergeRoomMembers(state: RoomState, incoming: RoomMember[]): RoomState {
  if (state.room.isLarge) return state.members.length === 0 ? state : { ...state, members: [] };
  if (incoming.length === 0) return state;
  const newestRows = uniqBy([...incoming, ...state.members], ({ memberId }) => memberId);
  const members = newestRows.filter(({ hasLeft }) => !hasLeft);
  return { ...state, members: sortBy(members, ['memberId']) };
}

/** A marker never moves back. */
export function advanceReadSeq(state: RoomState, timelineId: string, seq: number): RoomState {
  if (seq <= (state.readSeqs[timelineId] ?? 0)) return state;
  return { ...state, readSeqs: { ...state.readSeqs, [timelineId]: seq } };
}

export function mergeThreadReads(state: RoomState, threadReads: ThreadRead[]): RoomState {
  return threadReads.reduce(
    (merged, { parentId, lastReadSeq }) => advanceReadSeq(merged, parentId, lastReadSeq),
    state,
  );
}

export function mergeMembership(state: RoomState, membership: Membership): RoomState {
  if (!isNewerMembership(membership, state.membership)) return state;
  return advanceReadSeq({ ...state, membership }, MAIN_TIMELINE_ID, membership.lastReadSeq);
}
