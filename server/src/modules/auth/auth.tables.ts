import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { members } from '../members/members.tables';

/** At most one code per address: a resend replaces the previous code. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** One signed-in device. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    userAgent: text().notNull(),
    /** The highest refresh token generation that was presented. Presenting a lower one is reuse. */
    usedGeneration: integer().notNull().default(0),
    createdAt: instant().notNull(),
    refreshedAt: instant().notNull(),
    revokedAt: instant(),
  },
  (table) => [index('sessions_member_index').on(table.memberId)],
);
