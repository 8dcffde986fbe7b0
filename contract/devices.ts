import * as z from '@/tree-shaken/zod';
import { defineEndpoint } from './endpoint';
import { emptySchema, idParamsSchema, idSchema, instantSchema } from './fields';

export const DEVICES_TOPIC = 'devices';
export const MAX_LISTED_DEVICE_COUNT = 100;

/** One session, as its member or an admin sees it. */
const deviceSchema = z.object({
  id: idSchema,
  /** `null` for the phone app and for an unrecognised client. */
  browserName: z.string().nullable(),
  systemName: z.string().nullable(),
  isMobile: z.boolean(),
  /** Whether the request came from this device. */
  isCurrent: z.boolean(),
  createdAt: instantSchema,
  /** The last token refresh. */
  lastActiveAt: instantSchema,
});
export type Device = z.infer<typeof deviceSchema>;

/** For the member themselves and for the admins of their workspace. */
export const deviceEndpoints = {
  /** The most recently active first. */
  listDevices: defineEndpoint({
    method: 'get',
    path: '/members/:id/devices',
    access: 'member',
    params: idParamsSchema,
    response: z.object({ devices: z.array(deviceSchema) }),
  }),
  signOutDevice: defineEndpoint({
    method: 'delete',
    path: '/members/:id/devices/:deviceId',
    access: 'member',
    params: idParamsSchema.extend({ deviceId: idSchema }),
    response: emptySchema,
  }),
};
