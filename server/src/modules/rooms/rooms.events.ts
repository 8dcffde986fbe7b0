import type { Message } from '@/contract/messages';
import type { Room } from '@/contract/rooms';
import type { RoomPatch } from '@/contract/sync';
import { defineDomainEvent } from '../../events/domain-events';

export type RoomChange = {
  room: Room;
  /** `patch.messages` holds every new, edited, deleted or otherwise changed message. */
  patch: RoomPatch;
  newMessages: Message[];
  /** The room's members after the change, whatever their status in the workspace. */
  recipientIds: string[];
  removedMemberIds: string[];
};

/** Published once per commit, with one entry per changed room. Receipts are not included. Writers do not wait for it. */
export const roomsChangedEvent = defineDomainEvent<RoomChange[]>('rooms.changed');
