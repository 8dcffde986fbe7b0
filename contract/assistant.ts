import * as z from '@/tree-shaken/zod';
import { defineEndpoint } from './endpoint';
import {
  counterParamSchema,
  counterSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  instantSchema,
} from './fields';
import { fileSummarySchema } from './files';
import { fileSourceSchema } from './search';

export const ASSISTANT_TOPIC = 'assistant';
export const QUESTION_MAX_LENGTH = 1000;
export const ASSISTANT_PAGE_SIZE = 20;
export const MAX_MODEL_TIMEOUT_SECONDS = 120;

const citedTextSchema = z.object({ id: idSchema, excerpt: z.string(), createdAt: instantSchema });

const citationSchema = z.discriminatedUnion('type', [
  citedTextSchema.extend({
    type: z.literal('message'),
    roomId: idSchema,
    senderId: idSchema.nullable(),
    senderLabel: z.string().nullable(),
  }),
  citedTextSchema.extend({ type: z.literal('post'), title: z.string() }),
  citedTextSchema.extend({
    type: z.literal('file'),
    file: fileSummarySchema,
    source: fileSourceSchema.nullable(),
  }),
]);
export type Citation = z.infer<typeof citationSchema>;

/**
 * `quoted` lists passages, `generated` was written by a model, and `no_source` found nothing. `withdrawn`
 * replaces a stored answer once one of its sources was edited, deleted or became inaccessible.
 */
export const ANSWER_KINDS = ['quoted', 'generated', 'no_source', 'withdrawn'] as const;

const answerSchema = z.object({
  kind: z.enum(ANSWER_KINDS),
  /** Markdown, in which `[1]` refers to the first citation. */
  answer: z.string(),
  citations: z.array(citationSchema),
});
export type Answer = z.infer<typeof answerSchema>;

const turnSchema = answerSchema.extend({ id: counterSchema, question: z.string(), createdAt: instantSchema });
export type AssistantTurn = z.infer<typeof turnSchema>;

const turnPageSchema = z.object({ turns: z.array(turnSchema), nextCursor: counterSchema.nullable() });
export type AssistantTurnPage = z.infer<typeof turnPageSchema>;

export const assistantEndpoints = {
  askQuestion: defineEndpoint({
    method: 'post',
    path: '/assistant',
    access: 'member',
    body: z.object({ question: createTextSchema(QUESTION_MAX_LENGTH).trim().min(1) }),
    response: turnSchema,
  }),
  /** Newest first. */
  listTurns: defineEndpoint({
    method: 'get',
    path: '/assistant/history',
    access: 'member',
    query: z.object({ before: counterParamSchema.optional() }),
    response: turnPageSchema,
  }),
  clearHistory: defineEndpoint({
    method: 'delete',
    path: '/assistant/history',
    access: 'member',
    response: emptySchema,
  }),
};
