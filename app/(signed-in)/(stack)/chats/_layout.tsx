import type { ReactNode } from 'react';
import { ChatPanes } from '@/features/chats';
import { StackLayout } from '@/features/navigation';

export default function ChatsLayout(): ReactNode {
  return (
    <ChatPanes>
      <StackLayout />
    </ChatPanes>
  );
}
