import * as z from '@/tree-shaken/zod';
import { defineEndpoint } from './endpoint';
import { reportCode } from './field-errors';
import {
  clientIdShape,
  counterParamSchema,
  counterSchema,
  createLineSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from './fields';
import { messageSchema } from './messages';

export const INTEGRATIONS_TOPIC = 'integrations';
export const UNREAD_ALERTS_TOPIC = 'unread-alerts';
export const MAX_ACTIVE_INTEGRATIONS = 100;
/** The longest that a request which scans a calendar or drive can take. */
export const SCAN_REQUEST_TIMEOUT_MS = 60_000;
const URL_MAX_LENGTH = 2000;
const CREDENTIAL_MAX_LENGTH = 500;

export const INTEGRATION_KINDS = ['calendar', 'drive', 'custom'] as const;
export type IntegrationKind = (typeof INTEGRATION_KINDS)[number];

export const ERROR_CAUSES = [
  'address_not_allowed',
  'unreachable',
  'timeout',
  'too_large',
  'too_complex',
  'unauthorized',
  'not_found',
  'server_error',
  'invalid_response',
  'credentials_unreadable',
  'creator_left',
  'room_archived',
] as const;
export type ErrorCause = (typeof ERROR_CAUSES)[number];

const integrationSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  kind: z.enum(INTEGRATION_KINDS),
  status: z.enum(['connected', 'error', 'revoked']),
  errorCause: z.enum(ERROR_CAUSES).nullable(),
  targetRoomId: idSchema,
  /** The room is private and the caller is not in it: `label` is an id prefix, and the next three are `null`. */
  isRedacted: z.boolean(),
  label: z.string(),
  targetRoomName: z.string().nullable(),
  /** The rest of a calendar's or drive's address can be a secret, and is never returned. */
  host: z.string().nullable(),
  webhookUrl: z.string().nullable(),
  createdBy: idSchema,
  createdAt: instantSchema,
  /** The time of the last scan, test or webhook request. */
  lastActiveAt: instantSchema.nullable(),
});
export type Integration = z.infer<typeof integrationSchema>;

const sourceUrlSchema = z.url({ protocol: /^https?$/ });

/** An empty `url` counts as absent. Credentials apply only together with a `url`. */
const integrationSettingsSchema = z.object({
  label: nameSchema,
  url: createLineSchema(URL_MAX_LENGTH)
    .overwrite((url) => url.replace(/^webcals?:/i, 'https:'))
    .refine((url) => url === '' || sourceUrlSchema.safeParse(url).success, reportCode('invalid_url'))
    .optional(),
  username: createLineSchema(CREDENTIAL_MAX_LENGTH).optional(),
  password: createTextSchema(CREDENTIAL_MAX_LENGTH).optional(),
});
export type IntegrationSettings = z.infer<typeof integrationSettingsSchema>;

const URL_REQUIRED = { ...reportCode('required'), path: ['url'] };

/** Without a `url`, the stored address and credentials stay. */
export const integrationUpdateSchema = integrationSettingsSchema.refine(
  ({ url, username, password }) => Boolean(url) || !(username || password),
  URL_REQUIRED,
);

export const newIntegrationSchema = integrationSettingsSchema
  .extend({ kind: z.enum(INTEGRATION_KINDS), targetRoomId: idSchema })
  .refine(({ kind, url }) => kind === 'custom' || Boolean(url), URL_REQUIRED);
export type NewIntegration = z.infer<typeof newIntegrationSchema>;

const integrationResponseSchema = z.object({ integration: integrationSchema });

const alertPageSchema = z.object({
  items: z.array(z.object({ message: messageSchema, isUnread: z.boolean() })),
  nextCursor: counterSchema.nullable(),
});
export type AlertPage = z.infer<typeof alertPageSchema>;
export type AlertItem = AlertPage['items'][number];

export const integrationEndpoints = {
  /** The active integrations, newest first, and then the most recently revoked ones. */
  listIntegrations: defineEndpoint({
    method: 'get',
    path: '/integrations',
    access: 'admin',
    response: z.object({ integrations: z.array(integrationSchema) }),
  }),
  /** Responds after the first scan. If that fails, the integration exists with the status `error`. */
  createIntegration: defineEndpoint({
    method: 'post',
    path: '/integrations',
    access: 'admin',
    body: newIntegrationSchema.safeExtend(clientIdShape),
    response: integrationResponseSchema.extend({ webhookUrl: z.string().optional() }),
  }),
  /** The caller must be in the target room, and replaces `createdBy`. */
  updateIntegration: defineEndpoint({
    method: 'patch',
    path: '/integrations/:id',
    access: 'admin',
    params: idParamsSchema,
    body: integrationUpdateSchema,
    response: integrationResponseSchema,
  }),
  /** Scans now and, unless that fails, posts a test alert. */
  testIntegration: defineEndpoint({
    method: 'post',
    path: '/integrations/:id/test',
    access: 'admin',
    params: idParamsSchema,
    response: integrationResponseSchema,
  }),
  revokeIntegration: defineEndpoint({
    method: 'delete',
    path: '/integrations/:id',
    access: 'admin',
    params: idParamsSchema,
    response: integrationResponseSchema,
  }),
  /** The `integration` messages of the caller's rooms, newest first. */
  listAlerts: defineEndpoint({
    method: 'get',
    path: '/integrations/feed',
    access: 'member',
    query: z.object({ before: counterParamSchema.optional() }),
    response: alertPageSchema,
  }),
  /** The alerts that the caller has read neither in the feed nor in their room, up to `MAX_BADGE_COUNT`. */
  countUnreadAlerts: defineEndpoint({
    method: 'get',
    path: '/integrations/feed/unread-count',
    access: 'member',
    response: z.object({ unreadCount: z.int() }),
  }),
  /** Marks the feed read up to `messageId`. The rooms' read markers do not move. */
  markAlertsRead: defineEndpoint({
    method: 'put',
    path: '/integrations/feed/read-marker',
    access: 'member',
    body: z.object({ messageId: idSchema }),
    response: z.object({}),
  }),
  /** Takes Slack's incoming-webhook payload, as JSON or as the form field `payload`, and responds `ok`. */
  receiveWebhook: defineEndpoint({
    method: 'post',
    path: '/webhooks/:token',
    access: 'public',
    params: z.object({ token: z.string() }),
  }),
};
