import * as z from '@/tree-shaken/zod';
import { defineEndpoint } from './endpoint';
import { reportCode } from './field-errors';
import { clientIdShape, emailSchema, emptySchema, idSchema, nameSchema, timeZoneSchema } from './fields';
import { languageSchema } from './languages';
import { type Member, memberSchema } from './members';
import { workspaceSummarySchema } from './workspaces';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;

/** The member, session and history ids are `sub`, `sid` and `hid`. The server reads the role from the database. */
export type AccessTokenClaims = { sub: string; sid: string; hid: string; role: Member['role']; exp: number };

export const signInCodeSchema = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), reportCode('invalid_code_format'));

const tokenSchema = z.string().min(1).max(2048);

/** With `useCookie`, the refresh token is sent in an HttpOnly cookie and never in a body. */
const tokenTransportSchema = z.object({ useCookie: z.boolean().default(false) });
const refreshRequestSchema = tokenTransportSchema.extend({ refreshToken: tokenSchema.optional() });
const ticketRequestSchema = tokenTransportSchema.extend({
  ticket: tokenSchema,
  language: languageSchema.optional(),
});

export const newWorkspaceSchema = z.object({
  name: nameSchema,
  memberName: nameSchema,
  timeZone: timeZoneSchema,
});
export type NewWorkspace = z.infer<typeof newWorkspaceSchema>;

const verificationSchema = z.object({
  /** Proves the e-mail address for ten minutes. */
  ticket: z.string(),
  workspaces: z.array(workspaceSummarySchema),
  canCreate: z.boolean(),
});
export type Verification = z.infer<typeof verificationSchema>;

const sessionGrantSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
  /** Changes when the database is restored, which invalidates every cursor and cached row. */
  historyId: z.string(),
  member: memberSchema,
});
export type SessionGrant = z.infer<typeof sessionGrantSchema>;

export const authEndpoints = {
  startSignIn: defineEndpoint({
    method: 'post',
    path: '/auth/start',
    access: 'public',
    status: 202,
    body: z.object({ email: emailSchema, language: languageSchema.default('en') }),
    response: emptySchema,
  }),
  verifyCode: defineEndpoint({
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    body: z.object({ email: emailSchema, code: signInCodeSchema }),
    response: verificationSchema,
  }),
  createSession: defineEndpoint({
    method: 'post',
    path: '/auth/session',
    access: 'public',
    body: ticketRequestSchema.extend({ workspaceId: idSchema }),
    response: sessionGrantSchema,
  }),
  createWorkspace: defineEndpoint({
    method: 'post',
    path: '/workspaces',
    access: 'public',
    body: ticketRequestSchema.extend({ ...newWorkspaceSchema.shape, ...clientIdShape }),
    response: sessionGrantSchema,
  }),
  refreshSession: defineEndpoint({
    method: 'post',
    path: '/auth/refresh',
    access: 'public',
    body: refreshRequestSchema,
    response: sessionGrantSchema,
  }),
  signOut: defineEndpoint({
    method: 'post',
    path: '/auth/sign-out',
    access: 'public',
    body: refreshRequestSchema,
    response: emptySchema,
  }),
  listWorkspaces: defineEndpoint({
    method: 'get',
    path: '/auth/workspaces',
    access: 'member',
    response: z.object({ workspaces: z.array(workspaceSummarySchema) }),
  }),
  /**
   * Opens a session in another workspace of the same e-mail address.
   * The caller's session stays valid until `endSession`, so a lost response signs nobody out.
   */
  switchWorkspace: defineEndpoint({
    method: 'post',
    path: '/auth/switch',
    access: 'member',
    body: tokenTransportSchema.extend({ workspaceId: idSchema }),
    response: sessionGrantSchema,
  }),
  /** Ends the caller's session. Unlike `signOut`, it lets the device keep its outbox and drafts. */
  endSession: defineEndpoint({
    method: 'delete',
    path: '/auth/session',
    access: 'member',
    response: emptySchema,
  }),
};
