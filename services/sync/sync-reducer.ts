import { isMemberMentioned } from '@/contract/mentions';
import type { HistoryPage, Message, ThreadRead } from '@/contract/messages';
import type { Membership } from '@/contract/rooms';
import type { RoomCursor, RoomPatch, SyncResponse } from '@/contract/sync';
import { groupBy, keyBy, omit, sortBy } from '@/tree-shaken/es-toolkit';
import {
  advanceReadSeq,
  mergeMembership,
  mergeMessages,
  mergeRoomMembers,
  mergeThreadReads,
} from './merge-rows';
import { findMessage } from './room-selectors';
import { MAIN_TIMELINE_ID, type RoomState, type RoomStates } from './room-state';
import { addRange, getPageRange, type PageAnchor } from './seq-ranges';

/** Whether the device missed an earlier change, and must sync instead of applying `patch`. */
export function hasRevisionGap(state: RoomState, patch: RoomPatch): boolean {
  return patch.fromRev > state.rev;
}

/** Whether `patch` may add or remove a mention that the server already counted. Only a sync recounts it. */
export function isMentionCountAffected(state: RoomState, patch: RoomPatch): boolean {
  const { memberId, lastReadSeq, countedSeq, mentionCount } = state.membership;
  return patch.messages
    .filter(({ parentId, seq }) => parentId === null && lastReadSeq < seq && seq <= countedSeq)
    .some((message) => {
      const previous = findMessage(state, message.id);
      const isMentioned = isMemberMentioned(message, memberId);
      return previous
        ? isMemberMentioned(previous, memberId) !== isMentioned
        : isMentioned || mentionCount > 0;
    });
}

/** Returns `state` itself for a patch that is already applied or that follows a gap. */
export function applyPatch(state: RoomState, patch: RoomPatch): RoomState {
  if (patch.toRev <= state.rev || hasRevisionGap(state, patch)) return state;
  const advanced = { ...state, rev: patch.toRev, lastSeq: patch.lastSeq, room: patch.room ?? state.room };
  return mergeMessages(mergeRoomMembers(advanced, patch.members), patch.messages);
}

/** `threadReads` must hold every marker that moved between the state's `membershipRev` and the row's. */
export function applyMembership(
  state: RoomState,
  membership: Membership,
  threadReads: ThreadRead[],
): RoomState {
  const membershipRev = Math.max(state.membershipRev, membership.membershipRev);
  return mergeThreadReads(mergeMembership({ ...state, membershipRev }, membership), threadReads);
}

function createRoomState(patch: RoomPatch, membership: Membership | undefined): RoomState {
  const { room, reset, toRev, lastSeq, members, messages } = patch;
  if (!room || !reset || !membership) throw new Error(`The reset of room ${patch.roomId} is incomplete.`);
  return {
    room,
    membership,
    rev: toRev,
    baseRev: toRev,
    lastSeq,
    membershipRev: membership.membershipRev,
    members: sortBy(members, ['memberId']),
    messages,
    loadedRanges: { [MAIN_TIMELINE_ID]: [getPageRange({}, { messages, ...reset, hasNewer: false })] },
    readSeqs: { [MAIN_TIMELINE_ID]: membership.lastReadSeq },
    unsentReadSeqs: {},
  };
}

/** A cursor ahead of the server means that the database was restored, which invalidates all local state. */
function isCursorAhead({ rev, membershipRev = 0 }: RoomCursor, incoming: RoomState): boolean {
  return rev > incoming.rev || membershipRev > incoming.membershipRev;
}

function applyReset(
  previous: RoomState | undefined,
  incoming: RoomState,
  sentCursor?: RoomCursor,
): RoomState {
  if (!previous || !sentCursor || isCursorAhead(sentCursor, incoming)) return incoming;
  // Live patches passed the response's snapshot while it was in flight.
  if (previous.rev > incoming.rev) return previous;
  const { membership, readSeqs, unsentReadSeqs } = previous;
  const withMarkers = mergeMembership(
    { ...incoming, membership, readSeqs, unsentReadSeqs },
    incoming.membership,
  );
  // A send's acknowledgement can precede the response of a sync that read the database before that send.
  const acknowledgedMessages = previous.messages.filter(({ rev }) => rev > incoming.rev);
  return mergeMessages(withMarkers, acknowledgedMessages);
}

/** `sentCursors` are those of the request. Rooms that `response` does not list are deleted. */
export function applySyncResponse(
  rooms: RoomStates,
  response: SyncResponse,
  sentCursors: Record<string, RoomCursor> = {},
): RoomStates {
  const patchByRoomId = keyBy(response.patches, ({ roomId }) => roomId);
  const membershipByRoomId = keyBy(response.memberships, ({ roomId }) => roomId);
  const threadReadsByRoomId = groupBy(response.threadReads, ({ roomId }) => roomId);
  const syncedRooms: RoomStates = {};
  for (const roomId of response.roomIds) {
    const patch = patchByRoomId[roomId];
    const membership = membershipByRoomId[roomId];
    let state = rooms[roomId];
    if (patch?.reset) state = applyReset(state, createRoomState(patch, membership), sentCursors[roomId]);
    if (!state) continue;
    if (patch) state = applyPatch(state, patch);
    if (membership) state = applyMembership(state, membership, threadReadsByRoomId[roomId] ?? []);
    syncedRooms[roomId] = state;
  }
  return syncedRooms;
}

/** Merges the row that a write returned. At or below the cursor, a patch or a reset already covered it. */
export function applyAcknowledgement(state: RoomState, message: Message): RoomState {
  return message.rev > state.rev ? mergeMessages(state, [message]) : state;
}

/** Whether rows were dropped since a request began, so that its response could restore outdated text. */
export function isResponseObsolete(state: RoomState, revAtRequest: number): boolean {
  return revAtRequest < state.baseRev;
}

export function applyHistoryPage(
  state: RoomState,
  timelineId: string,
  anchor: PageAnchor,
  page: HistoryPage & { parent?: Message },
): RoomState {
  const ranges = addRange(state.loadedRanges[timelineId] ?? [], getPageRange(anchor, page));
  const extended = { ...state, loadedRanges: { ...state.loadedRanges, [timelineId]: ranges } };
  const messages = page.parent ? [page.parent, ...page.messages] : page.messages;
  return mergeThreadReads(mergeMessages(extended, messages), page.threadReads);
}

/** Moves a marker on this device and queues it for the server. */
export function applyLocalRead(state: RoomState, timelineId: string, seq: number): RoomState {
  const advanced = advanceReadSeq(state, timelineId, seq);
  if (advanced === state) return state;
  return { ...advanced, unsentReadSeqs: { ...state.unsentReadSeqs, [timelineId]: seq } };
}

export function applySentRead(state: RoomState, timelineId: string, seq: number): RoomState {
  if (state.unsentReadSeqs[timelineId] !== seq) return state;
  return { ...state, unsentReadSeqs: omit(state.unsentReadSeqs, [timelineId]) };
}
