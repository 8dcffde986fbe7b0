import type { Call } from '@/contract/calls';
import type { Room } from '@/contract/rooms';
import { defineDomainEvent } from '../../events/domain-events';

/** Published when `call` starts to ring for `memberIds`. */
export const callRingingEvent = defineDomainEvent<{ call: Call; room: Room; memberIds: string[] }>(
  'call.ringing',
);
