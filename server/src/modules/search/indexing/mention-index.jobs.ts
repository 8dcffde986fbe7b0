import { eq, inArray, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { ServerContext } from '../../../context';
import type { Transaction } from '../../../db/database';
import { defineJob, defineJobWorker, enqueueJobs } from '../../../jobs/job';
import type { MemberRow } from '../../members/members.tables';
import { messages } from '../../messages/messages.tables';
import { rooms } from '../../rooms/rooms.tables';
import { messageTerms } from '../search.tables';
import { buildMentionLexeme } from '../text/lexemes';
import { storeTerms } from './message-terms.service';

const BATCH_SIZE = 500;

/** Indexes the messages that mention a renamed member again, under the new name. */
const mentionIndexJob = defineJob<{ memberId: string }>({
  name: 'mention-index',
  options: { retryLimit: 10, retryDelay: 10, retryBackoff: true },
});

/** Queues the job for each of `writtenRows` that has another name in `previousRows`. */
export async function queueMentionIndexing(
  context: ServerContext,
  tx: Transaction,
  previousRows: MemberRow[],
  writtenRows: MemberRow[],
): Promise<void> {
  const previousNameById = new Map(previousRows.map(({ id, name }) => [id, name]));
  const jobItems = writtenRows
    .filter(({ id, name }) => previousNameById.has(id) && previousNameById.get(id) !== name)
    .map(({ id }) => ({ memberId: id }));
  await enqueueJobs(context, tx, mentionIndexJob, jobItems);
}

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
