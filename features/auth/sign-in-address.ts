import { emailSchema } from '@/contract/fields';
import * as z from '@/tree-shaken/zod';

/** Accepts a host name or any address on the server, and gives its origin. HTTPS is the default. */
export const serverUrlSchema = z
  .string()
  .trim()
  .min(1)
  .transform((address) => (address.includes('://') ? address : `https://${address}`))
  .pipe(z.url({ protocol: /^https?$/ }))
  .transform((url) => new URL(url).origin);

export const signInAddressSchema = z.object({ serverUrl: serverUrlSchema, email: emailSchema });

/** The server that the form starts with, and whether the form shows it as a field. */
export type ServerChoice = { serverUrl: string; isEditable: boolean };
