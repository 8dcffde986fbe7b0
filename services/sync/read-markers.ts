import { hasErrorCode } from '@/api/http/api-error';
import { readRoomEvent, readThreadEvent } from '@/contract/messages';
import type { SocketClient } from '@/services/socket';
import { coalesceCalls } from './coalesce-calls';
import { getTimelineId, MAIN_TIMELINE_ID, type TimelineRef } from './room-state';
import { applyLocalRead, applySentRead } from './sync-reducer';
import { type SyncStore, updateRoomState } from './sync-store';

export type ReadMarkers = {
  /** Takes effect on the device at once. Offline, the marker is stored and sent after the next sync. */
  markTimelineRead: (timeline: TimelineRef, seq: number) => void;
  sendReadMarkers: () => Promise<void>;
};

export function createReadMarkers(store: SyncStore, socket: SocketClient): ReadMarkers {
  async function sendReadMarker(roomId: string, timelineId: string, seq: number): Promise<void> {
    try {
      if (timelineId === MAIN_TIMELINE_ID) await socket.emitEvent(readRoomEvent, { roomId, seq });
      else await socket.emitEvent(readThreadEvent, { parentId: timelineId, seq });
    } catch (error) {
      // The marker stays queued unless its room or thread is not found.
      if (!hasErrorCode(error, 'not_found')) return;
    }
    updateRoomState(store, roomId, (state) => applySentRead(state, timelineId, seq));
  }

  const sendReadMarkers = coalesceCalls(async () => {
    for (const { room, unsentReadSeqs } of Object.values(store.getState().rooms)) {
      for (const [timelineId, seq] of Object.entries(unsentReadSeqs)) {
        await sendReadMarker(room.id, timelineId, seq);
      }
    }
  });

  return {
    sendReadMarkers,
    markTimelineRead({ roomId, parentId }, seq) {
      updateRoomState(store, roomId, (state) => applyLocalRead(state, getTimelineId(parentId), seq));
      void sendReadMarkers();
    },
  };
}
