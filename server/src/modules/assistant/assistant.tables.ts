import { bigint, index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ANSWER_KINDS, type Citation } from '@/contract/assistant';
import { instant } from '../../db/columns';
import { members } from '../members/members.tables';

export const answerKindEnum = pgEnum('answer_kind', ANSWER_KINDS);

export const assistantTurns = pgTable(
  'assistant_turns',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    question: text().notNull(),
    kind: answerKindEnum().notNull(),
    answer: text().notNull(),
    citations: jsonb().$type<Citation[]>().notNull(),
    /** Every message, post and file that the answer could use, including those that a model did not cite. */
    sourceIds: uuid().array().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('assistant_turns_member_index').on(table.memberId, table.id)],
);

export type AssistantTurnRow = typeof assistantTurns.$inferSelect;
