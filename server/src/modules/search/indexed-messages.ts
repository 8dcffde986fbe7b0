import { and, desc, eq, inArray } from 'drizzle-orm';
import type { Message } from '@/contract/messages';
import { messageColumns, messages } from '../messages/messages.tables';
import { addNamedBodies } from './mention-names';
import type { SearchScope } from './search-scope';
import { messageTerms } from './search.tables';

/** Newest first. Skips a message that changed after it was indexed, because its old text is what matched. */
export async function listIndexedMessages({ context }: SearchScope, ordinals: number[]): Promise<Message[]> {
  if (ordinals.length === 0) return [];
  return context.db
    .select(messageColumns)
    .from(messages)
    .innerJoin(
      messageTerms,
      and(eq(messageTerms.ordinal, messages.ordinal), eq(messageTerms.rev, messages.rev)),
    )
    .where(inArray(messages.ordinal, ordinals))
    .orderBy(desc(messages.ordinal));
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
