import { syncEvent } from '@/contract/sync';
import { defineSocketHandler } from '../../realtime/socket-handler';
import type { ServerModule } from '../../server-module';
import { syncRooms } from './sync.service';

export const syncModule: ServerModule = {
  socketHandlers: [
    defineSocketHandler(syncEvent, ({ context, actor, payload }) =>
      syncRooms(context, actor.memberId, payload.rooms),
    ),
  ],
};
