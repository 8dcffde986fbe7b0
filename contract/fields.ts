import * as z from '@/tree-shaken/zod';
import { reportCode } from './field-errors';

/** NUL and unpaired surrogates, which PostgreSQL cannot store. With the `u` flag, a valid pair does not match. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;
const CONTROL_CHARACTER = /\p{Cc}/u;

export const NAME_MAX_LENGTH = 100;

/** Multi-line text of at most `maxLength` code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), reportCode('invalid_character'));
}

/** One trimmed line of at most `maxLength` code points. It may be empty; add `.min(1)` to require it. */
export function createLineSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength)
    .trim()
    .refine((text) => !CONTROL_CHARACTER.test(text), reportCode('invalid_character'));
}

function isTimeZoneName(timeZone: string): boolean {
  // Newer engines also accept offsets such as "+09:00", whose sign PostgreSQL inverts.
  if (!/^[A-Za-z]/.test(timeZone)) return false;
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** ISO 8601 admits offsets up to 23:59 and years from 0000, which PostgreSQL rejects or `Date` misreads. */
function isStorableInstant(instant: string): boolean {
  const year = Number(instant.slice(0, 4));
  const offsetHours = Number(instant.match(/[+-](\d\d):\d\d$/)?.[1] ?? 0);
  return year >= 1970 && year <= 2999 && offsetHours <= 14;
}

/** Lower-cased, so that an id compares equal to the form that PostgreSQL returns. */
export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** Makes a creation idempotent: a request that repeats a `clientId` returns what the first one created. */
export const clientIdShape = { clientId: idSchema.optional() };
export type WithClientId<Fields> = Fields & { clientId?: string };
export const emptySchema = z.object({});

export const nameSchema = createLineSchema(NAME_MAX_LENGTH).min(1);
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const phoneSchema = z
  .string()
  .trim()
  .regex(/^\+?[\d(][\d ().-]{1,30}\d$/, reportCode('invalid_phone'));

/** A `seq` or `rev` value. */
export const counterSchema = z.int().min(0);
export const counterParamSchema = z.coerce.number<number>().int().min(0);

export const dateSchema = z.iso.date();
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine(isStorableInstant, reportCode('invalid'));
/** `HH:mm` on a 24-hour clock. */
export const timeOfDaySchema = z.iso.time({ precision: -1 });
export const timeZoneSchema = z.string().max(64).refine(isTimeZoneName, reportCode('invalid_time_zone'));
