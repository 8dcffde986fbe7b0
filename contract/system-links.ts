import * as z from '@/tree-shaken/zod';
import { defineEndpoint } from './endpoint';
import { reportCode } from './field-errors';
import {
  clientIdShape,
  counterSchema,
  createLineSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  nameSchema,
} from './fields';

export const SYSTEM_LINKS_TOPIC = 'system-links';
export const MAX_SYSTEM_LINK_COUNT = 100;
const URL_MAX_LENGTH = 2000;

const systemLinkSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  label: z.string(),
  url: z.string(),
  sortOrder: counterSchema,
});
export type SystemLink = z.infer<typeof systemLinkSchema>;

export const newSystemLinkSchema = z.object({
  label: nameSchema,
  url: createLineSchema(URL_MAX_LENGTH)
    .min(1)
    .regex(/^https?:\/\//i, reportCode('invalid_url'))
    // Normalisation lower-cases the scheme, which Android matches case-sensitively.
    .pipe(z.url({ normalize: true })),
});
export type NewSystemLink = z.infer<typeof newSystemLinkSchema>;

/** `sortOrder` is the link's new zero-based index. */
const systemLinkUpdateSchema = newSystemLinkSchema.extend({ sortOrder: counterSchema }).partial();
export type SystemLinkUpdate = z.infer<typeof systemLinkUpdateSchema>;

const systemLinkResponseSchema = z.object({ systemLink: systemLinkSchema });

export const systemLinkEndpoints = {
  listSystemLinks: defineEndpoint({
    method: 'get',
    path: '/system-links',
    access: 'member',
    response: z.object({ systemLinks: z.array(systemLinkSchema) }),
  }),
  createSystemLink: defineEndpoint({
    method: 'post',
    path: '/system-links',
    access: 'admin',
    body: newSystemLinkSchema.extend(clientIdShape),
    response: systemLinkResponseSchema,
  }),
  updateSystemLink: defineEndpoint({
    method: 'patch',
    path: '/system-links/:id',
    access: 'admin',
    params: idParamsSchema,
    body: systemLinkUpdateSchema,
    response: systemLinkResponseSchema,
  }),
  deleteSystemLink: defineEndpoint({
    method: 'delete',
    path: '/system-links/:id',
    access: 'admin',
    params: idParamsSchema,
    response: emptySchema,
  }),
};
