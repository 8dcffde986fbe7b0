import * as z from '@/tree-shaken/zod';
import { alertSchema } from './alerts';
import { emojiSchema } from './emoji';
import { defineEndpoint } from './endpoint';
import { reportCode } from './field-errors';
import {
  counterParamSchema,
  counterSchema,
  createLineSchema,
  createTextSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  instantSchema,
} from './fields';
import { fileSummarySchema } from './files';
import { defineClientEvent } from './socket-event';
import { systemEventSchema } from './system-events';

export const MESSAGE_MAX_LENGTH = 10_000;
export const EMOTICON_REF_MAX_LENGTH = 200;
export const DEFAULT_MESSAGE_PAGE_SIZE = 50;
export const MAX_MESSAGE_PAGE_SIZE = 100;
export const MAX_EMOJIS_PER_MESSAGE = 50;
export const MAX_PINS_PER_ROOM = 100;

export const MESSAGE_KINDS = ['text', 'emoticon', 'file', 'system', 'integration'] as const;

export const reactionSchema = z.object({ emoji: z.string(), memberIds: z.array(idSchema) });
export type Reaction = z.infer<typeof reactionSchema>;

export const messageSchema = z.object({
  id: idSchema,
  roomId: idSchema,
  seq: counterSchema,
  /** The room's revision at this row's last change. The higher one wins, whatever the source. */
  rev: counterSchema,
  /** The idempotency key, unique per room and sender. */
  clientId: idSchema,
  /** `null` for an `integration` message, which has `senderLabel`, and for a system event with no actor. */
  senderId: idSchema.nullable(),
  senderLabel: z.string().nullable(),
  parentId: idSchema.nullable(),
  kind: z.enum(MESSAGE_KINDS),
  /** May hold mention tokens; see `mentions.ts`. Empty once deleted. */
  body: z.string(),
  fileId: idSchema.nullable(),
  /** `null` on a `file` message that is not deleted means that the file was removed. */
  file: fileSummarySchema.nullable(),
  emoticonRef: z.string().nullable(),
  systemEvent: systemEventSchema.nullable(),
  /** On a calendar's or drive's message. `body` repeats it in the workspace's language and time zone. */
  alert: alertSchema.nullable(),
  isForwarded: z.boolean(),
  /** In order of first use. */
  reactions: z.array(reactionSchema),
  replyCount: counterSchema,
  lastReply: z
    .object({ seq: counterSchema, senderId: idSchema.nullable(), createdAt: instantSchema })
    .nullable(),
  pinnedAt: instantSchema.nullable(),
  editedAt: instantSchema.nullable(),
  deletedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** The caller's read marker in one thread. The higher `lastReadSeq` wins. */
export const threadReadSchema = z.object({
  roomId: idSchema,
  parentId: idSchema,
  lastReadSeq: counterSchema,
});
export type ThreadRead = z.infer<typeof threadReadSchema>;

const bodySchema = createTextSchema(MESSAGE_MAX_LENGTH);
const messageResponseSchema = z.object({ message: messageSchema });

export const messageDraftSchema = z
  .object({
    roomId: idSchema,
    clientId: idSchema,
    body: bodySchema.nullish(),
    parentId: idSchema.nullish(),
    fileId: idSchema.nullish(),
    emoticonRef: createLineSchema(EMOTICON_REF_MAX_LENGTH).min(1).nullish(),
  })
  .refine(({ body, fileId, emoticonRef }) => Boolean(body?.trim() || fileId || emoticonRef), {
    ...reportCode('required'),
    path: ['body'],
  })
  .refine(({ fileId, emoticonRef }) => !(fileId && emoticonRef), {
    ...reportCode('invalid'),
    path: ['emoticonRef'],
  });
export type MessageDraft = z.infer<typeof messageDraftSchema>;

/** Acknowledged after the commit. A repeated `clientId` returns the stored message. */
export const sendMessageEvent = defineClientEvent({
  name: 'message:send',
  request: messageDraftSchema,
  response: messageResponseSchema,
});

/** `on` is the target state, so a retry is safe. */
export const toggleReactionEvent = defineClientEvent({
  name: 'reaction:toggle',
  request: z.object({ messageId: idSchema, emoji: emojiSchema, on: z.boolean() }),
  response: emptySchema,
});

/** The marker never moves back, nor past the room's last `seq`. */
export const readRoomEvent = defineClientEvent({
  name: 'receipt:read',
  request: z.object({ roomId: idSchema, seq: counterSchema }),
  response: emptySchema,
});

/** Moves the thread's marker, and the room's as far as it can go without passing an unread top-level message. */
export const readThreadEvent = defineClientEvent({
  name: 'thread:read',
  request: z.object({ parentId: idSchema, seq: counterSchema }),
  response: emptySchema,
});

const pageSizeSchema = counterParamSchema
  .min(1)
  .max(MAX_MESSAGE_PAGE_SIZE)
  .default(DEFAULT_MESSAGE_PAGE_SIZE);

/** At most one anchor `seq`; none means the newest. `around` includes its `seq`, the others exclude it. */
const historyQuerySchema = z
  .object({
    before: counterParamSchema.optional(),
    after: counterParamSchema.optional(),
    around: counterParamSchema.optional(),
    limit: pageSizeSchema,
  })
  .refine(
    ({ before, after, around }) => [before, after, around].filter((seq) => seq !== undefined).length <= 1,
    reportCode('invalid'),
  );
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

const historyPageSchema = z.object({
  /** Oldest first. */
  messages: z.array(messageSchema),
  hasOlder: z.boolean(),
  hasNewer: z.boolean(),
  threadReads: z.array(threadReadSchema),
});
export type HistoryPage = z.infer<typeof historyPageSchema>;

const seqListSchema = z
  .string()
  .transform((text) => text.split(',').map(Number))
  .pipe(z.array(counterSchema).max(MAX_MESSAGE_PAGE_SIZE));

export const activityItemSchema = z.object({
  reason: z.enum(['mention', 'reply']),
  message: messageSchema,
  isUnread: z.boolean(),
});
export type ActivityItem = z.infer<typeof activityItemSchema>;

export const messageEndpoints = {
  /** Top-level messages only. */
  listMessages: defineEndpoint({
    method: 'get',
    path: '/rooms/:id/messages',
    access: 'member',
    params: idParamsSchema,
    query: historyQuerySchema,
    response: historyPageSchema,
  }),
  listReplies: defineEndpoint({
    method: 'get',
    path: '/messages/:id/replies',
    access: 'member',
    params: idParamsSchema,
    query: historyQuerySchema,
    response: historyPageSchema.extend({ parent: messageSchema }),
  }),
  /** Most recently pinned first. */
  listPinnedMessages: defineEndpoint({
    method: 'get',
    path: '/rooms/:id/pins',
    access: 'member',
    params: idParamsSchema,
    response: z.object({ messages: z.array(messageSchema) }),
  }),
  /** Mentions of the caller, and replies in threads that they started or replied in. Newest first. */
  listActivity: defineEndpoint({
    method: 'get',
    path: '/activity',
    access: 'member',
    query: z.object({ before: counterParamSchema.optional(), limit: pageSizeSchema }),
    response: z.object({ items: z.array(activityItemSchema), nextCursor: counterSchema.nullable() }),
  }),
  /** The number beside each message in `seqs`, a comma-separated list. For large rooms, whose receipts are not sent. */
  listUnreadCounts: defineEndpoint({
    method: 'get',
    path: '/rooms/:id/unread-counts',
    access: 'member',
    params: idParamsSchema,
    query: z.object({ seqs: seqListSchema }),
    response: z.object({ counts: z.array(z.object({ seq: counterSchema, unreadCount: counterSchema })) }),
  }),
  getMessage: defineEndpoint({
    method: 'get',
    path: '/messages/:id',
    access: 'member',
    params: idParamsSchema,
    response: messageResponseSchema,
  }),
  editMessage: defineEndpoint({
    method: 'patch',
    path: '/messages/:id',
    access: 'member',
    params: idParamsSchema,
    body: z.object({ body: bodySchema }),
    response: messageResponseSchema,
  }),
  deleteMessage: defineEndpoint({
    method: 'delete',
    path: '/messages/:id',
    access: 'member',
    params: idParamsSchema,
    response: messageResponseSchema,
  }),
  pinMessage: defineEndpoint({
    method: 'put',
    path: '/messages/:id/pin',
    access: 'member',
    params: idParamsSchema,
    body: z.object({ isPinned: z.boolean() }),
    response: messageResponseSchema,
  }),
  /** Copies the message into `roomId`. A repeated `clientId` returns the stored copy. */
  forwardMessage: defineEndpoint({
    method: 'post',
    path: '/messages/:id/forward',
    access: 'member',
    params: idParamsSchema,
    body: z.object({ roomId: idSchema, clientId: idSchema }),
    response: messageResponseSchema,
  }),
};

export function canDeleteMessage(message: Message, memberId: string): boolean {
  return message.senderId === memberId && message.kind !== 'system' && message.deletedAt === null;
}

/** A forward keeps the original's text. */
export function canEditMessage(message: Message, memberId: string): boolean {
  return canDeleteMessage(message, memberId) && !message.isForwarded;
}
