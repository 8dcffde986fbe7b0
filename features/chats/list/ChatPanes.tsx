import type { ReactNode } from 'react';
import { Panes } from '@/components/layout';
import { useIsWide } from '@/theme';
import { ChatListPane } from './ChatListPane';

/** Shows the room list beside `children` on PC, and `children` alone on a phone. */
export function ChatPanes({ children }: { children: ReactNode }): ReactNode {
  const isWide = useIsWide();
  return <Panes list={isWide && <ChatListPane />}>{children}</Panes>;
}
