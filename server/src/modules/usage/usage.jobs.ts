import { and, eq, inArray } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db/database';
import { defineJob, defineJobWorker, enqueueJobs } from '../../jobs/job';
import { fileAttachments, type FileRow } from '../files/files.tables';
import { messages } from '../messages/messages.tables';
import { changeRoom } from '../rooms/room-transaction';

/** A job, because a send locks its room before its file, and a removal must not lock them in reverse order. */
const removedFileJob = defineJob<{ roomId: string; messageId: string }>({
  name: 'removed-file-message',
  concurrency: 4,
  options: { retryLimit: 12, retryDelay: 5, retryBackoff: true },
});

export const removedFileWorker = defineJobWorker(removedFileJob, async (context, { roomId, messageId }) => {
  await changeRoom(context, roomId, (writer) =>
    writer.updateMessage(messageId, { fileId: null, file: null }),
  );
});

/** Makes every message that holds one of `removedFiles` show "File removed". Call before deleting the rows. */
export async function enqueueMessageUpdates(
  context: ServerContext,
  tx: Transaction,
  removedFiles: FileRow[],
): Promise<void> {
  const fileIds = removedFiles.map(({ id }) => id);
  const holders = await tx
    .select({ roomId: messages.roomId, messageId: messages.id })
    .from(fileAttachments)
    .innerJoin(messages, eq(messages.id, fileAttachments.holderId))
    .where(and(inArray(fileAttachments.fileId, fileIds), eq(fileAttachments.holderType, 'message')));
  await enqueueJobs(context, tx, removedFileJob, holders);
}
