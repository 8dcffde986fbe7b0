import { sendSignalEvent } from '@/contract/call-signals';
import { callEvents } from '@/contract/calls';
import { defineSocketHandler } from '../../realtime/socket-handler';
import { listMemberCalls, serializeCall } from './call-access';
import { PING_ROOM_NAME } from './call-pings';
import { joinCall } from './joining.service';
import { declineCall, leaveCall, recordHeartbeat, relaySignal, updateMedia } from './participants.service';

export const callSocketHandlers = [
  defineSocketHandler(callEvents.listCalls, async ({ context, actor }) => ({
    calls: (await listMemberCalls(context.db, actor.memberId)).map(serializeCall),
  })),
  defineSocketHandler(callEvents.joinCall, async ({ context, actor, socket, payload }) => {
    const access = await joinCall(context, actor, payload);
    await socket.join(PING_ROOM_NAME);
    return access;
  }),
  defineSocketHandler(callEvents.sendHeartbeat, async ({ context, actor, socket, payload }) => {
    await socket.join(PING_ROOM_NAME);
    return recordHeartbeat(context, actor, payload.participantId);
  }),
  defineSocketHandler(callEvents.declineCall, async ({ context, actor, payload }) => {
    await declineCall(context, actor, payload.callId);
    return {};
  }),
  defineSocketHandler(callEvents.updateMedia, async ({ context, actor, payload }) => {
    await updateMedia(context, actor, payload.participantId, payload.media);
    return {};
  }),
  defineSocketHandler(callEvents.leaveCall, async ({ context, actor, payload }) => {
    await leaveCall(context, actor, payload.participantId);
    return {};
  }),
  defineSocketHandler(sendSignalEvent, async ({ context, actor, payload }) => {
    await relaySignal(context, actor, payload);
    return {};
  }),
];
