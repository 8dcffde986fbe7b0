import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { deleteMessage, editMessage, forwardMessage, pinMessage } from '@/api/messages/messages.api';
import { type Message, toggleReactionEvent } from '@/contract/messages';
import type { EventRequest } from '@/contract/socket-event';
import { useChatServices } from './useChatServices';

type MessageMutation<Input = object> = UseMutationResult<Message, Error, Input & { messageId: string }>;

function useMessageMutation<Input>(
  mutationFn: (input: Input & { messageId: string }) => Promise<Message>,
): MessageMutation<Input> {
  const { sync } = useChatServices();
  return useMutation({ mutationFn, onSuccess: sync.acceptMessage });
}

export function useEditMessage(): MessageMutation<{ body: string }> {
  return useMessageMutation(({ messageId, body }) => editMessage(messageId, body));
}

export function useDeleteMessage(): MessageMutation {
  return useMessageMutation(({ messageId }) => deleteMessage(messageId));
}

export function usePinMessage(): MessageMutation<{ isPinned: boolean }> {
  return useMessageMutation(({ messageId, isPinned }) => pinMessage(messageId, isPinned));
}

/** Pass the same `clientId` for a retry, so that a lost response does not forward twice. */
export function useForwardMessage(): MessageMutation<{ roomId: string; clientId: string }> {
  return useMessageMutation(({ messageId, ...target }) => forwardMessage(messageId, target));
}

export function useToggleReaction(): UseMutationResult<
  unknown,
  Error,
  EventRequest<typeof toggleReactionEvent>
> {
  const { socket } = useChatServices();
  return useMutation({ mutationFn: (reaction) => socket.emitEvent(toggleReactionEvent, reaction) });
}
