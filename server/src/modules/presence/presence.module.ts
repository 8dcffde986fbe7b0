import { presenceSnapshotEvent, sendTypingEvent } from '@/contract/presence';
import { defineSubscription } from '../../events/domain-events';
import { socketConnectedEvent, socketDisconnectedEvent } from '../../realtime/socket-events';
import { defineSocketHandler } from '../../realtime/socket-handler';
import type { ServerModule } from '../../server-module';
import { getLiveStatuses } from '../attendance/live-status.service';
import { adjustSocketCount, listOnlineMemberIds } from './online.service';
import { joinPresenceShard } from './presence-broadcast';
import { startPresence } from './presence-task';
import { relayTyping } from './typing.service';

export const presenceModule: ServerModule = {
  socketHandlers: [
    defineSocketHandler(presenceSnapshotEvent, async ({ context, actor, payload }) => ({
      onlineMemberIds: await listOnlineMemberIds(context.db, actor.workspaceId, payload.memberIds),
      attendanceStatuses: await getLiveStatuses(context.db, actor.workspaceId, payload.memberIds),
    })),
    defineSocketHandler(sendTypingEvent, async ({ context, actor, payload }) => {
      await relayTyping(context, {
        roomId: payload.roomId,
        parentId: payload.parentId ?? null,
        memberId: actor.memberId,
      });
      return {};
    }),
  ],
  subscriptions: [
    defineSubscription(socketConnectedEvent, (_context, socket) => joinPresenceShard(socket)),
    defineSubscription(socketConnectedEvent, (context, { data }) =>
      adjustSocketCount(context, data.actor.memberId, 1),
    ),
    defineSubscription(socketDisconnectedEvent, (context, { data }) =>
      adjustSocketCount(context, data.actor.memberId, -1),
    ),
  ],
  backgroundTasks: [startPresence],
};
