import type { ReactNode } from 'react';
import type { Message } from '@/contract/messages';
import { formatMessageBody, formatMessagePreview } from '@/lib/chat';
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
    ? formatMessageBody(message.body, membersById)
    : formatMessagePreview(message, membersById);
  return <NewTodoSheet initialTitle={createTodoTitle(text)} sourceMessageId={message.id} onClose={onClose} />;
}
