import type { ReactNode } from 'react';
import type { Message } from '@/contract/messages';
import { formatMessagePreview, formatMessageText } from '@/lib/chat';
import { useMembersById } from '@/lib/hooks/query/members';
import { createTodoTitle } from '../todo-title';
import { NewTodoSheet } from './NewTodoSheet';

export interface MessageTodoSheetProps {
  message: Message;
  onClose: () => void;
}

export function MessageTodoSheet({ message, onClose }: MessageTodoSheetProps): ReactNode {
  const membersById = useMembersById();
  const text = message.body
    ? formatMessageText(message, membersById)
    : formatMessagePreview(message, membersById);
  return <NewTodoSheet initialTitle={createTodoTitle(text)} sourceMessageId={message.id} onClose={onClose} />;
}
