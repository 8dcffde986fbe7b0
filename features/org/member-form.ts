import { phoneSchema } from '@/contract/fields';
import { memberUpdateSchema } from '@/contract/members';
import * as z from '@/tree-shaken/zod';

export const memberFormSchema = memberUpdateSchema
  .pick({ name: true, title: true, departmentId: true, timeZone: true, workHours: true })
  .required()
  .extend({
    phone: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(phoneSchema.nullable()),
  });

export type MemberFormInput = z.input<typeof memberFormSchema>;
export type MemberFormOutput = z.output<typeof memberFormSchema>;
