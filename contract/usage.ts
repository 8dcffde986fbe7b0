import * as z from '@/tree-shaken/zod';
import { defineEndpoint } from './endpoint';
import { counterParamSchema, idSchema, instantSchema } from './fields';
import { fileSummarySchema } from './files';
import { planSchema } from './plans';

export const USAGE_TOPIC = 'usage';
export const USAGE_FILES_PAGE_SIZE = 50;
export const MAX_FILES_PER_REMOVAL = 200;

export const usageSchema = z.object({
  plan: planSchema,
  storageUsedBytes: z.number(),
  storageLimitBytes: z.number(),
  /** Invited and active members. */
  seatCount: z.number(),
  memberLimit: z.number(),
});
export type Usage = z.infer<typeof usageSchema>;

export const usageFileSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  sizeBytes: z.number(),
  createdAt: instantSchema,
  /** `null` for a file that an admin may remove but not read. */
  summary: fileSummarySchema.nullable(),
});
export type UsageFile = z.infer<typeof usageFileSchema>;

/** Only admins may use `workspace`. */
export const usageScopeSchema = z.enum(['mine', 'workspace']);
export type UsageScope = z.infer<typeof usageScopeSchema>;

const usageFilesQuerySchema = z.object({
  scope: usageScopeSchema.default('mine'),
  /** The `sizeBytes` and `id` of the previous page's last file. */
  afterSizeBytes: counterParamSchema.optional(),
  afterId: idSchema.optional(),
});
export type UsageFilesQuery = z.infer<typeof usageFilesQuerySchema>;

export const usageEndpoints = {
  getUsage: defineEndpoint({
    method: 'get',
    path: '/usage',
    access: 'member',
    response: z.object({ usage: usageSchema }),
  }),
  /** The files that the caller may remove, largest first. */
  listFiles: defineEndpoint({
    method: 'get',
    path: '/usage/files',
    access: 'member',
    query: usageFilesQuerySchema,
    response: z.object({ files: z.array(usageFileSchema) }),
  }),
  /** Ignores the ids that are missing or that the caller may not remove, so a retry is safe. */
  removeFiles: defineEndpoint({
    method: 'post',
    path: '/usage/removals',
    access: 'member',
    body: z.object({ fileIds: z.array(idSchema).min(1).max(MAX_FILES_PER_REMOVAL) }),
    response: z.object({ removedCount: z.number() }),
  }),
};
