import * as z from '@/tree-shaken/zod';
import { counterSchema, idSchema } from './fields';
import { messageSchema, threadReadSchema } from './messages';
import { type Membership, membershipSchema, roomMemberSchema, roomSchema } from './rooms';
import { defineClientEvent, defineServerEvent } from './socket-event';

/** `changed {topic: SYNC_TOPIC}` makes a device sync. It is all that a removed member receives. */
export const SYNC_TOPIC = 'sync';

/** The number of newest top-level messages in a reset. */
export const RESET_MESSAGE_COUNT = 20;

/** The current state of every row of one room that changed in the revisions `(fromRev, toRev]`. */
export const roomPatchSchema = z.object({
  roomId: idSchema,
  fromRev: counterSchema,
  toRev: counterSchema,
  /** The room's last `seq` at `toRev`. */
  lastSeq: counterSchema,
  room: roomSchema.optional(),
  members: z.array(roomMemberSchema),
  /** Top-level messages and replies, in `seq` order. */
  messages: z.array(messageSchema),
  /** Only from `sync`: the patch replaces the cached room, with `room`, all members and the newest messages. */
  reset: z.object({ hasOlder: z.boolean() }).optional(),
});
export type RoomPatch = z.infer<typeof roomPatchSchema>;

/** Without `membershipRev`, a change to the membership alone is not reported. */
export const roomCursorSchema = z.object({
  seq: counterSchema,
  rev: counterSchema,
  membershipRev: counterSchema.optional(),
});
export type RoomCursor = z.infer<typeof roomCursorSchema>;

export const syncResponseSchema = z.object({
  /** Every room of the caller, also when `more` is true. */
  roomIds: z.array(idSchema),
  /** Most recently active room first. */
  patches: z.array(roomPatchSchema),
  /** One for each patch, and one for each room in which only the membership changed. */
  memberships: z.array(membershipSchema),
  threadReads: z.array(threadReadSchema),
  /** Changed rooms were left out: sync again with the new cursors. */
  more: z.boolean(),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;

export const syncEvent = defineClientEvent({
  name: 'sync',
  request: z.object({ rooms: z.record(idSchema, roomCursorSchema) }),
  response: syncResponseSchema,
});

/** All four merge in the same way. A patch for an unknown room means that the member was added: sync. */
export const patchEvents = {
  messageNew: defineServerEvent({ name: 'message:new', payload: roomPatchSchema }),
  receiptRead: defineServerEvent({ name: 'receipt:read', payload: roomPatchSchema }),
  reactionToggle: defineServerEvent({ name: 'reaction:toggle', payload: roomPatchSchema }),
  roomChanged: defineServerEvent({ name: 'room:changed', payload: roomPatchSchema }),
};
export type PatchEvent = (typeof patchEvents)[keyof typeof patchEvents];

/** Sent only to the member's own devices, when they read a room or thread or change a preference. */
export const membershipChangedEvent = defineServerEvent({
  name: 'membership:changed',
  payload: z.object({ membership: membershipSchema, threadReads: z.array(threadReadSchema) }),
});

export function isNewerMembership(candidate: Membership, current: Membership): boolean {
  if (candidate.membershipRev !== current.membershipRev)
    return candidate.membershipRev > current.membershipRev;
  return candidate.countedSeq >= current.countedSeq;
}
