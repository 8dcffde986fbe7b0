import { eq, inArray, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { defineJob, defineJobWorker } from '../../../jobs/job';
import { messages } from '../../messages/messages.tables';
import { rooms } from '../../rooms/rooms.tables';
import { messageTerms } from '../search.tables';
import { buildMentionLexeme } from '../text/lexemes';
import { storeTerms } from './message-terms.service';

const BATCH_SIZE = 500;

/** Indexes the messages that mention a renamed member again, under the new name. */
export const mentionIndexJob = defineJob<{ memberId: string }>({
  name: 'mention-index',
  options: { retryLimit: 10, retryDelay: 10, retryBackoff: true },
});

export const mentionIndexWorker = defineJobWorker(mentionIndexJob, async ({ db }, { memberId }) => {
  const rows = await db
    .select({ ordinal: messageTerms.ordinal })
    .from(messageTerms)
    .where(sql`${messageTerms.terms} @@ ${buildMentionLexeme(memberId)}::tsquery`);
  const ordinals = rows.map(({ ordinal }) => ordinal);
  for (const batch of chunk(ordinals, BATCH_SIZE)) {
    const sourceMessages = await db
      .select({
        workspaceId: rooms.workspaceId,
        ordinal: messages.ordinal,
        rev: messages.rev,
        body: messages.body,
      })
      .from(messages)
      .innerJoin(rooms, eq(rooms.id, messages.roomId))
      .where(inArray(messages.ordinal, batch));
    await storeTerms(db, sourceMessages);
  }
});
