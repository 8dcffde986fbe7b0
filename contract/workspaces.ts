import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { idSchema, nameSchema, timeZoneSchema } from './fields';
import { languageSchema } from './languages';
import { planSchema } from './plans';

export const WORKSPACE_TOPIC = 'workspace';

export const workspaceSchema = z.object({
  id: idSchema,
  name: z.string(),
  plan: planSchema,
  storageLimitBytes: z.number(),
  memberLimit: z.number(),
  defaultLanguage: languageSchema,
  timeZone: z.string(),
});
export type Workspace = z.infer<typeof workspaceSchema>;

export const workspaceSummarySchema = workspaceSchema.pick({ id: true, name: true });
export type WorkspaceSummary = z.infer<typeof workspaceSummarySchema>;

export const workspaceSettingsSchema = z.object({
  name: nameSchema,
  defaultLanguage: languageSchema,
  timeZone: timeZoneSchema,
});
export type WorkspaceSettings = z.infer<typeof workspaceSettingsSchema>;

export const workspaceEndpoints = {
  getWorkspace: defineEndpoint({
    method: 'get',
    path: '/workspace',
    access: 'member',
    response: z.object({ workspace: workspaceSchema }),
  }),
  updateWorkspace: defineEndpoint({
    method: 'patch',
    path: '/workspace',
    access: 'admin',
    body: workspaceSettingsSchema.partial(),
    response: z.object({ workspace: workspaceSchema }),
  }),
};
