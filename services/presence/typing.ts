import { createStore, type StoreApi } from 'zustand/vanilla';
import { sendTypingEvent, TYPING_INTERVAL_MS, TYPING_TIMEOUT_MS, typingEvent } from '@/contract/presence';
import { patchEvents } from '@/contract/sync';
import { combineSubscriptions, type SocketClient, type Unsubscribe } from '@/services/socket';
import { getTimelineKey, type TimelineRef } from '@/services/sync';
import { noop } from '@/tree-shaken/es-toolkit';

type TypingMember = { timelineKey: string; memberId: string; timer: ReturnType<typeof setTimeout> };
type TypingState = { typingMembers: TypingMember[] };

export type Typing = {
  store: StoreApi<TypingState>;
  startTracking: () => Unsubscribe;
  /** Call on every keystroke. It emits at most once per `TYPING_INTERVAL_MS`. */
  reportTyping: (timeline: TimelineRef) => void;
};

export function createTyping(socket: SocketClient, currentMemberId: string): Typing {
  const store = createStore<TypingState>(() => ({ typingMembers: [] }));
  const reportedAtMsByTimelineKey = new Map<string, number>();

  function setTyping(timelineKey: string, memberId: string, isTyping: boolean): void {
    const { typingMembers } = store.getState();
    const previous = typingMembers.find(
      (item) => item.timelineKey === timelineKey && item.memberId === memberId,
    );
    if (!previous && !isTyping) return;
    clearTimeout(previous?.timer);
    const nextMembers = typingMembers.filter((item) => item !== previous);
    if (isTyping) {
      const timer = setTimeout(() => setTyping(timelineKey, memberId, false), TYPING_TIMEOUT_MS);
      nextMembers.push({ timelineKey, memberId, timer });
    }
    store.setState({ typingMembers: nextMembers });
  }

  return {
    store,
    startTracking: () =>
      combineSubscriptions(
        socket.subscribeToEvent(typingEvent, ({ memberId, ...timeline }) => {
          if (memberId !== currentMemberId) setTyping(getTimelineKey(timeline), memberId, true);
        }),
        socket.subscribeToEvent(patchEvents.messageNew, ({ messages }) => {
          for (const message of messages) {
            const timelineKey = getTimelineKey(message);
            if (message.senderId === currentMemberId) reportedAtMsByTimelineKey.delete(timelineKey);
            else if (message.senderId) setTyping(timelineKey, message.senderId, false);
          }
        }),
      ),
    reportTyping({ roomId, parentId }) {
      const timelineKey = getTimelineKey({ roomId, parentId });
      if (Date.now() - (reportedAtMsByTimelineKey.get(timelineKey) ?? 0) < TYPING_INTERVAL_MS) return;
      reportedAtMsByTimelineKey.set(timelineKey, Date.now());
      socket.emitEvent(sendTypingEvent, { roomId, parentId }).catch(noop);
    },
  };
}
