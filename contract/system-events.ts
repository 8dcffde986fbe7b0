import * as z from '@/tree-shaken/zod';
import { counterSchema, idSchema } from './fields';

export const MAX_LISTED_MEMBER_COUNT = 10;

const callFields = { callId: idSchema, mode: z.enum(['voice', 'video']) };

/** What a `system` message reports, for each reader's app to translate. Its `senderId` is the actor. */
export const systemEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('members_added'),
    /** The first `MAX_LISTED_MEMBER_COUNT` of `memberCount`. */
    memberIds: z.array(idSchema),
    memberCount: counterSchema,
  }),
  z.object({ type: z.literal('member_joined') }),
  z.object({ type: z.literal('member_left') }),
  z.object({ type: z.literal('member_removed'), memberId: idSchema }),
  z.object({ type: z.literal('manager_changed'), memberId: idSchema }),
  z.object({ type: z.literal('room_renamed'), name: z.string() }),
  z.object({ type: z.literal('topic_changed'), topic: z.string().nullable() }),
  z.object({ type: z.literal('room_archived') }),
  z.object({ type: z.literal('room_unarchived') }),
  z.object({ type: z.literal('call_started'), ...callFields }),
  z.object({ type: z.literal('call_joined'), ...callFields }),
  z.object({ type: z.literal('call_declined'), ...callFields }),
  z.object({ type: z.literal('call_missed'), ...callFields }),
  z.object({ type: z.literal('call_ended'), ...callFields, durationSeconds: counterSchema }),
]);
export type SystemEvent = z.infer<typeof systemEventSchema>;
