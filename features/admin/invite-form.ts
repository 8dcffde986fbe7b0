import { inviteSchema, MAX_INVITES_PER_REQUEST } from '@/contract/members';
import * as z from '@/tree-shaken/zod';

const inviteeSchema = inviteSchema.pick({ email: true, name: true });
export type Invitee = z.infer<typeof inviteeSchema>;

/** The department and the time zone apply to every invitee. */
export const inviteFormSchema = inviteSchema
  .pick({ departmentId: true, timeZone: true })
  .extend({ invitees: z.array(inviteeSchema).max(MAX_INVITES_PER_REQUEST) });
export type InviteForm = z.infer<typeof inviteFormSchema>;

const ADDRESS_PATTERN = /([^\s,;<>"]+@[^\s,;<>"]+)/;

/**
 * Reads addresses copied from a mail client or a spreadsheet column. The name comes from `Name <address>`,
 * and otherwise from the part of the address before the "@".
 */
export function parseInvitees(text: string): Invitee[] {
  // With a capturing group, `split` alternates between the text before an address and the address.
  const parts = text.split(ADDRESS_PATTERN);
  return parts.flatMap((email, index) => {
    if (index % 2 === 0) return [];
    const displayName = parts[index - 1]?.match(/^[\s,;>"]*(.*?)[\s"]*<$/)?.[1];
    return { email, name: displayName || email.slice(0, email.indexOf('@')) };
  });
}
