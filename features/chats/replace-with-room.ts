import { router } from 'expo-router';
import { getRoomPath } from '@/lib/chat';

/** Opens the room in place of the screen that created it, so that Back does not return to the form. */
export function replaceWithRoom(roomId: string): void {
  router.replace(getRoomPath(roomId));
}
