import { buffer } from 'node:stream/consumers';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../../context';
import { runTransaction, type Transaction } from '../../../db/database';
import { defineJob, defineJobWorker, enqueueJobs } from '../../../jobs/job';
import { type FileRow, files } from '../../files/files.tables';
import { indexDocument } from './document-index.service';
import { extractText, getTextFormat } from './text-extraction';

const fileTextJob = defineJob<{ fileId: string }>({
  name: 'file-text',
  options: { retryLimit: 10, retryDelay: 10, retryBackoff: true },
});

function storeSections(tx: Transaction, file: FileRow, text: string): Promise<void> {
  return indexDocument(tx, { workspaceId: file.workspaceId, fileId: file.id }, file.name, text);
}

/** Indexes the name, and queues the text extraction, in the transaction that creates the file. */
export async function indexNewFile(context: ServerContext, tx: Transaction, file: FileRow): Promise<void> {
  await storeSections(tx, file, '');
  if (getTextFormat(file)) await enqueueJobs(context, tx, fileTextJob, [{ fileId: file.id }]);
}

export const fileTextWorker = defineJobWorker(fileTextJob, async (context, { fileId }) => {
  const [file] = await context.db.select().from(files).where(eq(files.id, fileId));
  const format = file && getTextFormat(file);
  if (!format) return;
  const content = await buffer(await context.fileStorage.readObject(file.storageKey));
  const text = await extractText(format, content);
  if (text === null) {
    // A corrupt, encrypted or oversized document fails the same way on every retry.
    context.logger.info({ fileId }, 'No text extracted; the file is searchable by name only');
    return;
  }
  await runTransaction(context.db, (tx) => storeSections(tx, file, text));
});
