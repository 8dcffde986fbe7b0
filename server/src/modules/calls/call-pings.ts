import { callPingEvent } from '@/contract/calls';
import type { ServerContext } from '../../context';

/** The Socket.IO room of the sockets that are in a call. */
export const PING_ROOM_NAME = 'call-participants';

/** A socket rejoins the room with its heartbeat, so one that has left its call is pinged only once more. */
export async function pingParticipants({ io }: ServerContext): Promise<void> {
  const sockets = io.local.in(PING_ROOM_NAME);
  sockets.emit(callPingEvent.name, {});
  sockets.socketsLeave(PING_ROOM_NAME);
}
