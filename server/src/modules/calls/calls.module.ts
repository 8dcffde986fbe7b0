import { CALL_PING_INTERVAL_MS } from '@/contract/calls';
import { defineSubscription } from '../../events/domain-events';
import { defineIntervalTask } from '../../jobs/interval-task';
import type { ServerModule } from '../../server-module';
import { memberStatusChangedEvent } from '../members/members.events';
import { roomsChangedEvent } from '../rooms/rooms.events';
import { applyRoomChanges, expireCalls, removeDeactivatedMember } from './call-cleanup';
import { pingParticipants } from './call-pings';
import { callSocketHandlers } from './calls.socket';
import { closeAllSessions, closeOrphanedSessions } from './janus/janus-sessions';
import { janusSocketHandlers } from './janus/janus.socket';

const CLEANUP_INTERVAL_MS = 2_000;

export const callsModule: ServerModule = {
  socketHandlers: [...callSocketHandlers, ...janusSocketHandlers],
  subscriptions: [
    defineSubscription(roomsChangedEvent, applyRoomChanges),
    defineSubscription(memberStatusChangedEvent, removeDeactivatedMember),
  ],
  backgroundTasks: [
    defineIntervalTask(CALL_PING_INTERVAL_MS, pingParticipants),
    defineIntervalTask(CLEANUP_INTERVAL_MS, expireCalls),
    defineIntervalTask(CLEANUP_INTERVAL_MS, closeOrphanedSessions),
    (context) => () => closeAllSessions(context),
  ],
};
