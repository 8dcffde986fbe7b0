import { ApiError } from '@/api/http/api-error';
import type { callEndpoint as callSessionEndpoint } from '@/api/http/call-endpoint';
import { type HistoryPage, type Message, messageEndpoints } from '@/contract/messages';
import { mergeMessages } from './merge-rows';
import { findAnchorRange, findMessage, getAnchorSeq, type TimelineAnchor } from './room-selectors';
import { getTimelineId, getTimelineKey, type RoomState, type TimelineRef } from './room-state';
import { LATEST_SEQ, type PageAnchor } from './seq-ranges';
import { applyHistoryPage, isResponseObsolete } from './sync-reducer';
import { type SyncStore, updateRoomState } from './sync-store';

const EMPTY_PAGE: HistoryPage = { messages: [], hasOlder: false, hasNewer: false, threadReads: [] };

export type CallEndpoint = typeof callSessionEndpoint;

/** Loads rows over REST into the store. None of these moves the cursor. */
export type History = {
  /** A call for a page that is already loading shares its request. */
  loadPage: (timeline: TimelineRef, anchor: PageAnchor) => Promise<void>;
  /** Loads whatever is missing for the timeline to have a range at `anchor`. */
  loadWindow: (timeline: TimelineRef, anchor?: TimelineAnchor) => Promise<void>;
  loadPinnedMessages: (roomId: string) => Promise<void>;
};

export function createHistory(store: SyncStore, callEndpoint: CallEndpoint): History {
  const pendingLoadByKey = new Map<string, Promise<void>>();

  function getRoomState(roomId: string): RoomState {
    const state = store.getState().rooms[roomId];
    if (!state) throw new ApiError('not_found', { message: `Room ${roomId} is not in the store.` });
    return state;
  }

  function mergeResponse(stateAtRequest: RoomState, reduceRoom: (state: RoomState) => RoomState): void {
    updateRoomState(store, stateAtRequest.room.id, (state) =>
      isResponseObsolete(state, stateAtRequest.rev) ? state : reduceRoom(state),
    );
  }

  async function fetchPage({ roomId, parentId }: TimelineRef, query: PageAnchor): Promise<HistoryPage> {
    if (!parentId) return callEndpoint(messageEndpoints.listMessages, { params: { id: roomId }, query });
    // A new thread needs no request, so it also opens offline.
    if (findMessage(getRoomState(roomId), parentId)?.lastReply === null) return EMPTY_PAGE;
    return callEndpoint(messageEndpoints.listReplies, { params: { id: parentId }, query });
  }

  async function fetchAndMergePage(timeline: TimelineRef, anchor: PageAnchor): Promise<void> {
    const stateAtRequest = getRoomState(timeline.roomId);
    const page = await fetchPage(timeline, anchor);
    const timelineId = getTimelineId(timeline.parentId);
    mergeResponse(stateAtRequest, (state) => applyHistoryPage(state, timelineId, anchor, page));
  }

  async function loadPage(timeline: TimelineRef, anchor: PageAnchor): Promise<void> {
    // `baseRev` is part of the key, because a request from before a reset will be discarded.
    const key = JSON.stringify([getTimelineKey(timeline), anchor, getRoomState(timeline.roomId).baseRev]);
    const pendingLoad =
      pendingLoadByKey.get(key) ??
      fetchAndMergePage(timeline, anchor).finally(() => pendingLoadByKey.delete(key));
    pendingLoadByKey.set(key, pendingLoad);
    await pendingLoad;
  }

  async function loadMessage(roomId: string, id: string): Promise<Message> {
    const stateAtRequest = getRoomState(roomId);
    const loadedMessage = findMessage(stateAtRequest, id);
    if (loadedMessage) return loadedMessage;
    const { message } = await callEndpoint(messageEndpoints.getMessage, { params: { id } });
    assertMessageInRoom(message, roomId);
    mergeResponse(stateAtRequest, (state) => mergeMessages(state, [message]));
    return message;
  }

  async function loadWindow(timeline: TimelineRef, anchor: TimelineAnchor = {}): Promise<void> {
    const { roomId } = timeline;
    const anchorMessage = anchor.anchorMessageId ? await loadMessage(roomId, anchor.anchorMessageId) : null;
    const parentId = timeline.parentId ?? anchorMessage?.parentId;
    if (parentId) await loadMessage(roomId, parentId);

    const state = getRoomState(roomId);
    const timelineId = getTimelineId(timeline.parentId);
    if (findAnchorRange(state, timelineId, anchor)) return;
    const anchorSeq = getAnchorSeq(state, timelineId, anchor);
    await loadPage(timeline, anchorSeq === LATEST_SEQ ? {} : { around: anchorSeq });
  }

  async function loadPinnedMessages(roomId: string): Promise<void> {
    const stateAtRequest = getRoomState(roomId);
    const { messages } = await callEndpoint(messageEndpoints.listPinnedMessages, { params: { id: roomId } });
    mergeResponse(stateAtRequest, (state) => mergeMessages(state, messages));
  }

  return { loadPage, loadWindow, loadPinnedMessages };
}

/** A link supplies the room id and the message id separately, so they can disagree. */
function assertMessageInRoom(message: Message, roomId: string): void {
  if (message.roomId === roomId) return;
  throw new ApiError('not_found', { message: `Message ${message.id} is not in room ${roomId}.` });
}
