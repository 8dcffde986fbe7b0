import * as z from '@/tree-shaken/zod';

/** Every error code with its HTTP status. The app translates by code. */
export const ERROR_STATUS = {
  invalid_request: 400,
  unauthorized: 401,
  token_expired: 401,
  session_revoked: 401,
  forbidden: 403,
  member_deactivated: 403,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,

  // Accounts
  invalid_code: 401,
  invalid_ticket: 401,
  workspace_creation_forbidden: 403,
  member_limit_reached: 409,
  last_admin: 409,
  mail_unavailable: 503,

  // Organisation
  department_cycle: 409,
  department_name_taken: 409,
  department_too_deep: 409,
  department_limit_reached: 409,
  system_link_limit_reached: 409,
  unsupported_photo: 400,
  csv_not_utf8: 400,
  csv_header_missing: 400,
  csv_too_large: 413,

  // Chat
  room_archived: 409,
  recipient_deactivated: 409,
  message_deleted: 409,
  pin_limit_reached: 409,
  reaction_limit_reached: 409,

  // Files
  file_too_large: 413,
  storage_limit_reached: 413,
  file_unavailable: 404,
  range_not_satisfiable: 416,
  emoticon_limit_reached: 409,

  // Attendance and open API
  not_clocked_in: 409,
  attendance_managed_by_api: 409,
  shift_limit_reached: 409,
  api_key_limit_reached: 409,

  // Integrations
  integration_limit_reached: 409,

  // Calls
  call_full: 409,
  call_ended: 409,
  no_call_recipients: 409,

  // Workboard
  pinned_post_limit_reached: 409,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    message: z.string(),
    /** Maps a field path, such as `invites.0.email`, to a `FieldErrorCode`. */
    fields: z.record(z.string(), z.string()).optional(),
    retryAfterSeconds: z.number().optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
