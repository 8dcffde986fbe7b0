import { presenceSnapshotEvent, sendTypingEvent } from '@/contract/presence';
import { defineSubscription } from '../../events/domain-events';
import { socketConnectedEvent, socketDisconnectedEvent } from '../../realtime/socket-events';
import { defineSocketHandler } from '../../realtime/socket-handler';
import type { ServerModule } from '../../server-module';
import { adjustSocketCount } from './online.service';
import { joinPresenceShard } from './presence-broadcast';
import { readPresenceSnapshot } from './presence-snapshot';
import { startPresence } from './presence-task';
import { relayTyping } from './typing.service';

export const presenceModule: ServerModule = {
  socketHandlers: [
    defineSocketHandler(presenceSnapshotEvent, ({ context, actor, payload }) =>
      readPresenceSnapshot(context, actor.workspaceId, payload.memberIds),
    ),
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
