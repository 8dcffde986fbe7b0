import { index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { EMOTICON_LINK_STATUSES, EMOTICON_SOURCES, type EmoticonPack } from '@/contract/emoticons';
import { instant } from '../../db/columns';
import { members } from '../members/members.tables';

export const emoticonSourceEnum = pgEnum('emoticon_source', EMOTICON_SOURCES);
export const emoticonLinkStatusEnum = pgEnum('emoticon_link_status', EMOTICON_LINK_STATUSES);

export const emoticonLinks = pgTable(
  'emoticon_links',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    source: emoticonSourceEnum().notNull(),
    sourceName: text().notNull(),
    status: emoticonLinkStatusEnum().notNull(),
    packs: jsonb().$type<EmoticonPack[]>().notNull(),
    linkedAt: instant().notNull(),
  },
  (table) => [index('emoticon_links_member_index').on(table.memberId)],
);
