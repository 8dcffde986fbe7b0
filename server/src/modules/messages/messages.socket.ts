import { sendMessageEvent, toggleReactionEvent } from '@/contract/messages';
import { defineSocketHandler, type SocketHandler } from '../../realtime/socket-handler';
import { getReactionQueue } from './reactions.service';
import { sendMessage } from './sending.service';

export const messageSocketHandlers: SocketHandler[] = [
  defineSocketHandler(sendMessageEvent, async ({ context, actor, payload }) => ({
    message: await sendMessage(context, actor.memberId, payload),
  })),
  defineSocketHandler(toggleReactionEvent, async ({ context, actor, payload }) => {
    await getReactionQueue(context).enqueueItem({ ...payload, memberId: actor.memberId });
    return {};
  }),
];
