import { and, desc, eq, inArray } from 'drizzle-orm';
import { EVERYONE, formatMentions, listMentionTargets } from '@/contract/mentions';
import type { Message } from '@/contract/messages';
import { matchIds } from '../../db/arrays';
import { members } from '../members/members.tables';
import { messageColumns, messages } from '../messages/messages.tables';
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
  const memberIds = sourceMessages
    .flatMap(({ body }) => listMentionTargets(body))
    .filter((id) => id !== EVERYONE);
  const mentioned = await context.db
    .select({ id: members.id, name: members.name })
    .from(members)
    .where(and(eq(members.workspaceId, actor.workspaceId), matchIds(members.id, memberIds)));
  const nameById = new Map(mentioned.map(({ id, name }) => [id, name])).set(EVERYONE, EVERYONE);
  return sourceMessages.map((message) => ({
    ...message,
    plainText: formatMentions(message.body, (id) => nameById.get(id) ?? '').replace(
      /(\*\*|`{1,3})([^*`]+)\1/g,
      '$2',
    ),
  }));
}
