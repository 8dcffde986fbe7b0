import { createContext, use } from 'react';
import type { Anchor } from '@/components/ui';
import type { Message } from '@/contract/messages';

/** The sheet or menu that is open for a message. It lives outside the list, whose rows unmount on scroll. */
export interface MessageOverlay {
  type: 'menu' | 'emojiPicker' | 'reactions' | 'unreadMembers' | 'forward' | 'todo';
  messageId: string;
  anchor?: Anchor;
}

/** Stable for the life of a conversation, so reading it never re-renders a row. */
export interface ConversationActions {
  openOverlay: (overlay: MessageOverlay) => void;
  toggleReaction: (message: Message, emoji: string) => void;
  startEditing: (messageId: string) => void;
  /** Absent inside a thread, since threads are one level deep. */
  openThread?: (parentId: string) => void;
}

export const ConversationContext = createContext<ConversationActions | null>(null);

export function useConversationActions(): ConversationActions {
  const actions = use(ConversationContext);
  if (!actions) throw new Error('useConversationActions requires a ConversationContext provider.');
  return actions;
}

/** Whether rows have space for shortcut buttons beside their bubbles. */
export const IsWideTimelineContext = createContext(false);
