import type { ReactNode } from 'react';
import { ActionMenu, type ActionMenuProps } from '@/components/ui';
import { useRoomSummary } from '@/lib/hooks/chat';
import type { RoomSummary } from '@/services/sync';
import { useRoomRowActions } from './useRoomRowActions';

type MenuProps = Omit<ActionMenuProps, 'actions'>;

function LoadedRoomRowMenu({ summary, ...menuProps }: MenuProps & { summary: RoomSummary }): ReactNode {
  return <ActionMenu {...menuProps} actions={useRoomRowActions(summary)} />;
}

/** Mounted only while it is open, so that a row does not subscribe to what the actions read. */
export function RoomRowMenu({ roomId, ...menuProps }: MenuProps & { roomId: string }): ReactNode {
  const summary = useRoomSummary(roomId);
  return summary && <LoadedRoomRowMenu {...menuProps} summary={summary} />;
}
