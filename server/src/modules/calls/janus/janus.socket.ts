import { janusEvents } from '@/contract/call-signals';
import { createNotFoundError } from '../../../errors/api-error';
import { defineRateLimit } from '../../../rate-limits/rate-limit';
import { defineSocketHandler } from '../../../realtime/socket-handler';
import { getOwnParticipant } from '../call-access';
import { getSession, openSession } from './janus-sessions';

const publishLimit = defineRateLimit({
  name: 'janus-sessions-per-member',
  maxCount: 30,
  windowSeconds: 60,
  store: 'memory',
  isScaled: true,
});

export const janusSocketHandlers = [
  defineSocketHandler(janusEvents.publishFeed, async ({ context, actor, payload }) => {
    await publishLimit.consumePoint(context, actor.memberId);
    const participant = await getOwnParticipant(context.db, actor, payload.participantId);
    if (participant.transport !== 'janus') throw createNotFoundError('Media server');
    return openSession(context, participant, payload.sdp);
  }),
  defineSocketHandler(janusEvents.subscribeToStreams, async ({ context, actor, payload }) => {
    const { id } = await getOwnParticipant(context.db, actor, payload.participantId);
    return getSession(context, id).subscriber.setStreams(payload.streams);
  }),
  defineSocketHandler(janusEvents.answerSubscription, async ({ context, actor, payload }) => {
    const { id } = await getOwnParticipant(context.db, actor, payload.participantId);
    await getSession(context, id).subscriber.handle.start({ jsep: { type: 'answer', sdp: payload.sdp } });
    return {};
  }),
  defineSocketHandler(janusEvents.addCandidate, async ({ context, actor, payload }) => {
    const { id } = await getOwnParticipant(context.db, actor, payload.participantId);
    const { publisher, subscriber } = getSession(context, id);
    await (payload.role === 'publisher' ? publisher : subscriber.handle).trickle(payload.candidate);
    return {};
  }),
];
