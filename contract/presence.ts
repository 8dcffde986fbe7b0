import * as z from '@/tree-shaken/zod';
import { attendanceStatusSchema } from './attendance';
import { emptySchema, idSchema } from './fields';
import { defineClientEvent, defineServerEvent } from './socket-event';

/** A device repeats `typing` at most this often while the member types. */
export const TYPING_INTERVAL_MS = 3000;
/** A device hides the indicator after this long without a repeat, or when that member's message arrives. */
export const TYPING_TIMEOUT_MS = 6000;

export const MAX_SNAPSHOT_MEMBER_IDS = 500;

/** An absent field is unchanged. */
export const presenceUpdateSchema = z.object({
  memberId: idSchema,
  isOnline: z.boolean().optional(),
  attendanceStatus: attendanceStatusSchema.optional(),
});
export type PresenceUpdate = z.infer<typeof presenceUpdateSchema>;

/** A workspace's updates, batched by time. */
export const presenceEvent = defineServerEvent({
  name: 'presence',
  payload: z.object({
    updates: z.array(presenceUpdateSchema),
    /** Too many members connected or disconnected to list: request a snapshot again, after a random delay. */
    isOnlineStale: z.boolean().optional(),
  }),
});

/**
 * Which of `memberIds` are online, or of the whole workspace when it is omitted. A device asks for the members
 * that it displays, so that a mass reconnect stays linear, and applies `presence` events on top.
 */
export const presenceSnapshotEvent = defineClientEvent({
  name: 'presence:snapshot',
  request: z.object({ memberIds: z.array(idSchema).max(MAX_SNAPSHOT_MEMBER_IDS).optional() }),
  response: z.object({
    onlineMemberIds: z.array(idSchema),
    /** By member id. A member who is not listed is `off`. */
    attendanceStatuses: z.record(z.string(), attendanceStatusSchema),
  }),
});

export const sendTypingEvent = defineClientEvent({
  name: 'typing',
  request: z.object({ roomId: idSchema, parentId: idSchema.nullish() }),
  response: emptySchema,
});

/** Not sent in a large room. */
export const typingEvent = defineServerEvent({
  name: 'typing',
  payload: z.object({ roomId: idSchema, parentId: idSchema.nullable(), memberId: idSchema }),
});
