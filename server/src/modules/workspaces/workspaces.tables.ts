import { bigint, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { LANGUAGES } from '@/contract/languages';
import { PLANS } from '@/contract/plans';
import { CURRENT_TIMESTAMP, instant } from '../../db/columns';

export const planEnum = pgEnum('plan', PLANS);
export const languageEnum = pgEnum('language', LANGUAGES);

export const workspaces = pgTable('workspaces', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  plan: planEnum().notNull(),
  storageLimitBytes: bigint({ mode: 'number' }).notNull(),
  memberLimit: integer().notNull(),
  defaultLanguage: languageEnum().notNull(),
  timeZone: text().notNull(),
  /** Counts changes to the workspace's members. See `lockDirectory`. */
  directoryRev: bigint({ mode: 'number' }).notNull().default(1),
  createdAt: instant().notNull().default(CURRENT_TIMESTAMP),
});

export type WorkspaceRow = typeof workspaces.$inferSelect;
