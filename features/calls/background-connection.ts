import { AppState, Platform } from 'react-native';
import type { Message } from '@/contract/messages';
import { DIGEST_REASONS, getMessageReason } from '@/contract/notification-rule';
import type { CallController } from '@/services/calls/call-controller';
import { selectIncomingCall } from '@/services/calls/call-store';
import type { ChatServices } from '@/services/chat/chat-services';
import type { Unsubscribe } from '@/services/socket';

/**
 * For a phone without a push gateway, which cannot notify in the background. Android can keep its socket open for
 * hours, and the server sends no e-mail digest to a connected member. A direct message or mention in the
 * background therefore closes the socket until the app returns, unless a call or an unsent message needs it.
 */
export function disconnectInBackground(
  { socket, sync, outbox }: Pick<ChatServices, 'socket' | 'sync' | 'outbox'>,
  controller: CallController,
): Unsubscribe {
  function isSocketNeeded(): boolean {
    if (Platform.OS === 'web' || AppState.currentState !== 'background') return true;
    const callState = controller.store.getState();
    if (callState.joinedCall || selectIncomingCall(callState, controller.memberId)) return true;
    return outbox.store.getState().entries.some(({ status }) => status === 'pending');
  }

  function isDigestMessage(message: Message): boolean {
    // The first message of a new direct chat arrives before its room.
    const roomType = sync.store.getState().rooms[message.roomId]?.room.type ?? 'direct';
    const reason = getMessageReason(message, controller.memberId, { roomType, isThreadFollower: false });
    return reason !== null && DIGEST_REASONS.includes(reason);
  }

  return sync.subscribeToNewMessages((message) => {
    if (!isSocketNeeded() && isDigestMessage(message)) socket.closeConnection();
  });
}
