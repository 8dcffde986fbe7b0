import { defineSubscription } from '../../events/domain-events';
import type { ServerModule } from '../../server-module';
import { memberStatusChangedEvent } from '../members/members.events';
import { reassignManagers } from './room-manager';
import { roomRoutes } from './rooms.routes';

export const roomsModule: ServerModule = {
  routes: roomRoutes,
  subscriptions: [defineSubscription(memberStatusChangedEvent, reassignManagers)],
};
