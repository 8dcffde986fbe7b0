import { messageEndpoints } from '@/contract/messages';
import { defineRoute, type Route } from '../../http/route';
import { listActivity } from './activity.service';
import { listMessages, listPinnedMessages, listReplies } from './history.service';
import { getReadableMessage } from './message-access';
import { deleteMessage, editMessage, pinMessage } from './message-changes.service';
import { forwardMessage } from './sending.service';

export const messageRoutes: Route[] = [
  defineRoute(messageEndpoints.listMessages, ({ context, actor, params, query }) =>
    listMessages(context.db, actor.memberId, params.id, query),
  ),
  defineRoute(messageEndpoints.listReplies, ({ context, actor, params, query }) =>
    listReplies(context.db, actor.memberId, params.id, query),
  ),
  defineRoute(messageEndpoints.listPinnedMessages, async ({ context, actor, params }) => ({
    messages: await listPinnedMessages(context.db, actor.memberId, params.id),
  })),
  defineRoute(messageEndpoints.listActivity, ({ context, actor, query }) =>
    listActivity(context.db, actor.memberId, query),
  ),
  defineRoute(messageEndpoints.getMessage, async ({ context, actor, params }) => ({
    message: await getReadableMessage(context.db, actor.memberId, params.id),
  })),
  defineRoute(messageEndpoints.editMessage, async ({ context, actor, params, body }) => ({
    message: await editMessage(context, actor.memberId, params.id, body.body),
  })),
  defineRoute(messageEndpoints.deleteMessage, async ({ context, actor, params }) => ({
    message: await deleteMessage(context, actor.memberId, params.id),
  })),
  defineRoute(messageEndpoints.pinMessage, async ({ context, actor, params, body }) => ({
    message: await pinMessage(context, actor.memberId, params.id, body.isPinned),
  })),
  defineRoute(messageEndpoints.forwardMessage, async ({ context, actor, params, body }) => ({
    message: await forwardMessage(context, actor.memberId, params.id, body),
  })),
];
