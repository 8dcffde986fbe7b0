import type { ClockEvent } from '@/contract/attendance-status';
import { defineDomainEvent } from '../../events/domain-events';

/** Published when a member's latest clock-in or clock-out changes, through the app or the open API. */
export const memberClockedEvent = defineDomainEvent<ClockEvent & { workspaceId: string; memberId: string }>(
  'attendance.memberClocked',
);
