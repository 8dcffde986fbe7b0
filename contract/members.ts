import * as z from '@/tree-shaken/zod';
import { defineEndpoint } from './endpoint';
import {
  counterParamSchema,
  counterSchema,
  createLineSchema,
  emailSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  NAME_MAX_LENGTH,
  nameSchema,
  phoneSchema,
  timeOfDaySchema,
  timeZoneSchema,
} from './fields';
import { languageSchema } from './languages';

export const MEMBERS_TOPIC = 'members';
export const MAX_INVITES_PER_REQUEST = 500;

export const MEMBER_ROLES = ['member', 'admin'] as const;
export const MEMBER_STATUSES = ['invited', 'active', 'deactivated'] as const;

/** Usual work hours in the member's time zone. An `end` at or before `start` falls on the next day. */
export const workHoursSchema = z.object({
  start: timeOfDaySchema,
  end: timeOfDaySchema,
  /** ISO weekdays: 1 is Monday, 7 is Sunday. */
  weekdays: z.array(z.int().min(1).max(7)).min(1).max(7),
});
export type WorkHours = z.infer<typeof workHoursSchema>;

export const memberSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  /** The identity that sign-in verifies, which is the e-mail address. */
  authSubject: z.string(),
  email: z.string(),
  name: z.string(),
  title: z.string(),
  departmentId: idSchema.nullable(),
  phone: z.string().nullable(),
  /** The id of a file. The file may since have been removed. */
  photoId: idSchema.nullable(),
  role: z.enum(MEMBER_ROLES),
  status: z.enum(MEMBER_STATUSES),
  language: languageSchema,
  /** `null` means the workspace's time zone. */
  timeZone: z.string().nullable(),
  workHours: workHoursSchema,
  /** `null` until the first sign-in. A deactivated member with `null` is a cancelled invite. */
  joinedAt: instantSchema.nullable(),
  /** The workspace's directory revision at this row's last change. */
  rev: counterSchema,
});
export type Member = z.infer<typeof memberSchema>;

export function isCancelledInvite(member: Pick<Member, 'status' | 'joinedAt'>): boolean {
  return member.status === 'deactivated' && member.joinedAt === null;
}

export const titleSchema = createLineSchema(NAME_MAX_LENGTH);

/** The fields that members may change on their own row. */
export const profileUpdateSchema = z
  .object({
    name: nameSchema,
    phone: phoneSchema.nullable(),
    language: languageSchema,
    timeZone: timeZoneSchema.nullable(),
    workHours: workHoursSchema,
  })
  .partial();

/** The fields that admins may change. `email` is immutable because it is the member's verified identity. */
export const memberUpdateSchema = profileUpdateSchema
  .extend({
    title: titleSchema,
    departmentId: idSchema.nullable(),
    role: z.enum(MEMBER_ROLES),
    status: z.enum(['active', 'deactivated']),
  })
  .partial();
export type MemberUpdate = z.infer<typeof memberUpdateSchema>;

export const inviteSchema = z.object({
  email: emailSchema,
  name: nameSchema,
  departmentId: idSchema.nullish(),
  timeZone: timeZoneSchema.nullish(),
});
export type Invite = z.infer<typeof inviteSchema>;

const memberListSchema = z.object({ members: z.array(memberSchema) });

export const memberEndpoints = {
  /** Member rows are never deleted, so the rows above `sinceRev` are the complete difference. */
  listMembers: defineEndpoint({
    method: 'get',
    path: '/members',
    access: 'member',
    query: z.object({ sinceRev: counterParamSchema.default(0) }),
    response: memberListSchema,
  }),
  updateMember: defineEndpoint({
    method: 'patch',
    path: '/members/:id',
    access: 'member',
    params: idParamsSchema,
    body: memberUpdateSchema,
    response: z.object({ member: memberSchema }),
  }),
  /** `photoId` is the id of an uploaded image, or `null` to remove the photo. */
  setOwnPhoto: defineEndpoint({
    method: 'put',
    path: '/members/me/photo',
    access: 'member',
    body: z.object({ photoId: idSchema.nullable() }),
    response: z.object({ member: memberSchema }),
  }),
  createInvites: defineEndpoint({
    method: 'post',
    path: '/invites',
    access: 'admin',
    body: z.object({ invites: z.array(inviteSchema).min(1).max(MAX_INVITES_PER_REQUEST) }),
    response: memberListSchema,
  }),
  resendInvite: defineEndpoint({
    method: 'post',
    path: '/invites/:id/resend',
    access: 'admin',
    params: idParamsSchema,
    response: emptySchema,
  }),
};
