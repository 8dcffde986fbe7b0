import { useEffect } from 'react';
import { useDiscardGuard } from '@/components/layout/useDiscardGuard';
import type { Room } from '@/contract/rooms';
import { replaceWithRoom } from '../replace-with-room';

/** Asks before a filled form is abandoned, and opens `createdRoom` once that question no longer applies. */
export function useCreationExit(createdRoom: Room | undefined, hasInput: boolean): void {
  useDiscardGuard(hasInput && !createdRoom);
  useEffect(() => {
    if (createdRoom) replaceWithRoom(createdRoom.id);
  }, [createdRoom]);
}
