import { sortBy, uniqBy } from 'es-toolkit';
import type { Message, ThreadRead } from '@/contract/messages';
import type { Membership, RoomMember } from '@/contract/rooms';
import { isNewerMembership } from '@/contract/sync';
import { MAIN_TIMELINE_ID, type RoomState } from './room-state';

/** The higher `rev` wins. Rows that do not change keep their identity, so that they do not render again. */
export function mergeMessages(state: RoomState, incoming: Message[]): RoomState {
  if (incoming.length === 0) return state;
  const messageById = new Map(state.messages.map((message) => [message.id, message]));
  const newerMessages = incoming.filter(({ id, rev }) => rev > (messageById.get(id)?.rev ?? -1));
  if (newerMessages.length === 0) return state;
  for (const message of newerMessages) messageById.set(message.id, message);
  return { ...state, messages: [...messageById.values()].sort((first, second) => first.seq - second.seq) };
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
