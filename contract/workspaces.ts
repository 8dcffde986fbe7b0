import * as z from '@/tree-shaken/zod';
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

const timeZoneNamesSchema = z.object({
  /** The IANA name, such as "America/Chicago". */
  timeZone: z.string(),
  /** "Japan", or "United States (Chicago)" in a country with several zones. */
  locationName: z.string(),
  /** "Central Time". */
  genericName: z.string(),
  /** The English names of the country and its main cities. */
  keywords: z.string(),
});
export type TimeZoneNames = z.infer<typeof timeZoneNamesSchema>;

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
  /** The server names the zones, because Hermes has neither `Intl.supportedValuesOf` nor `Intl.DisplayNames`. */
  listTimeZones: defineEndpoint({
    method: 'get',
    path: '/time-zones',
    access: 'member',
    query: z.object({ language: languageSchema }),
    response: z.object({ timeZones: z.array(timeZoneNamesSchema) }),
  }),
};
