import type { ReactNode } from 'react';
import { Screen } from '@/components/layout';
import { RoomCallBanner } from '@/features/calls';
import { Conversation } from './Conversation';
import { RoomHeader } from './RoomHeader';

interface RoomPaneProps {
  roomId: string;
  linkedMessageId?: string;
  onOpenThread: (parentId: string) => void;
  onOpenDetails: () => void;
}

export function RoomPane({ roomId, linkedMessageId, onOpenThread, onOpenDetails }: RoomPaneProps): ReactNode {
  return (
    <Screen width="full" header={<RoomHeader roomId={roomId} onOpenDetails={onOpenDetails} />}>
      <RoomCallBanner roomId={roomId} />
      <Conversation roomId={roomId} linkedMessageId={linkedMessageId} onOpenThread={onOpenThread} />
    </Screen>
  );
}
