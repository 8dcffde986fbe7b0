import { and, desc, eq, sql } from 'drizzle-orm';
import type { Message } from '@/contract/messages';
import { definePerServer } from '../../context';
import { bindCounters } from '../../db/arrays';
import { messageColumns, messages } from '../messages/messages.tables';
import { addNamedBodies } from './mention-names';
import type { SearchScope } from './search-scope';
import { messageTerms } from './search.tables';

const getIndexedMessagesQuery = definePerServer(({ db }) =>
  db
    .select(messageColumns)
    .from(messages)
    .innerJoin(
      messageTerms,
      and(eq(messageTerms.ordinal, messages.ordinal), eq(messageTerms.rev, messages.rev)),
    )
    .where(sql`${messages.ordinal} = any(${bindCounters(sql.placeholder('ordinals'))})`)
    .orderBy(desc(messages.ordinal))
    .prepare('list_indexed_messages'),
);

/** Newest first. Skips a message that changed after it was indexed, because its old text is what matched. */
export async function listIndexedMessages({ context }: SearchScope, ordinals: number[]): Promise<Message[]> {
  return ordinals.length === 0 ? [] : getIndexedMessagesQuery(context).execute({ ordinals });
}

/** Adds each message's body as a reader sees it: names for mention tokens, and no formatting marks. */
export async function addPlainText(
  { context, actor }: SearchScope,
  sourceMessages: Message[],
): Promise<(Message & { plainText: string })[]> {
  const items = sourceMessages.map((message) => ({
    message,
    body: message.body,
    workspaceId: actor.workspaceId,
  }));
  return (await addNamedBodies(context.db, items)).map(({ message, namedBody }) => ({
    ...message,
    plainText: namedBody.replace(/(\*\*|`{1,3})([^*`]+)\1/g, '$2'),
  }));
}
