import * as z from '@/tree-shaken/zod';
import { counterSchema, dateSchema, instantSchema } from './fields';

/** An instant, or the date of an all-day event. */
const eventStartSchema = z.union([instantSchema, dateSchema]);

const eventAlertSchema = z.object({
  type: z.enum(['event_reminder', 'event_added', 'event_moved', 'event_cancelled']),
  /** `null` for a private event. */
  title: z.string().nullable(),
  location: z.string().nullable(),
  start: eventStartSchema,
  /** Only on `event_moved`. */
  previousStart: eventStartSchema.optional(),
  /** Whether the change applies to several occurrences, of which `start` is the first. */
  isRecurring: z.boolean(),
});
export type EventAlert = z.infer<typeof eventAlertSchema>;

const fileAlertSchema = z.object({
  type: z.enum(['file_added', 'file_changed']),
  /** Relative to the connected directory. */
  path: z.string(),
  url: z.string(),
});
export type FileAlert = z.infer<typeof fileAlertSchema>;

/** Replaces the alerts of a bulk change. */
const summaryAlertSchema = z.object({
  type: z.enum(['calendar_summary', 'drive_summary']),
  counts: z.array(
    z.object({
      type: z.union([eventAlertSchema.shape.type, fileAlertSchema.shape.type]),
      count: counterSchema,
    }),
  ),
  /** The first few titles or paths. */
  sampleNames: z.array(z.string()),
  url: z.string().optional(),
});
export type SummaryAlert = z.infer<typeof summaryAlertSchema>;

/** What an `integration` message reports, for each reader to see in their own language and time zone. */
export const alertSchema = z.discriminatedUnion('type', [
  eventAlertSchema,
  fileAlertSchema,
  summaryAlertSchema,
  z.object({ type: z.literal('test') }),
]);
export type Alert = z.infer<typeof alertSchema>;

export function isAllDay(start: string): boolean {
  return !start.includes('T');
}
