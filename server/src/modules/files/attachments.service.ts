import dayjs from 'dayjs';
import { and, eq, inArray, notInArray } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { getEmoticonFileId } from '@/contract/emoticons';
import { type FileSummary, fileSummarySchema } from '@/contract/files';
import type { ServerContext } from '../../context';
import { type Executor, getFirstRow, type Transaction } from '../../db/database';
import { ApiError } from '../../errors/api-error';
import { buildReadableCondition, type FileActor } from './file-access';
import { fileAttachments, type FileRow, files } from './files.tables';

const UNATTACHED_RETENTION_DAYS = 7;

/**
 * What holds a file, and so who may read it besides its owner: the room's members for a message, the whole
 * workspace for a post or for a profile's preview, and nobody for an emoticon link.
 */
export type FileHolder =
  | { type: 'message' | 'emoticon_message'; id: string; roomId: string }
  | { type: 'post' | 'profile' | 'emoticon_link'; id: string; roomId?: undefined };

type MessageContent = { id: string; roomId: string; fileId?: string | null; emoticonRef?: string | null };

export function computeSweepTime(context: ServerContext): string {
  return dayjs(context.clock.now()).add(UNATTACHED_RETENTION_DAYS, 'day').toISOString();
}

function indexSummaries(rows: FileRow[]): Map<string, FileSummary> {
  return new Map(rows.map((row) => [row.id, fileSummarySchema.parse(row)]));
}

/** Checks no access: the caller must have checked the holder's. The ids of removed files are absent. */
export async function getFileSummaries(
  executor: Executor,
  fileIds: string[],
): Promise<Map<string, FileSummary>> {
  if (fileIds.length === 0) return new Map();
  return indexSummaries(await executor.select().from(files).where(inArray(files.id, fileIds)));
}

/** Adds files to `holder`. Throws `file_unavailable`, before any write, unless `actor` can read all of them. */
export async function attachFiles(
  tx: Transaction,
  actor: FileActor,
  fileIds: string[],
  holder: FileHolder,
): Promise<FileSummary[]> {
  if (fileIds.length === 0) return [];
  // The lock makes a concurrent removal or sweep wait for this attachment.
  const summaryById = await tx
    .select()
    .from(files)
    .where(and(inArray(files.id, fileIds), buildReadableCondition(tx, actor)))
    .for('key share')
    .then(indexSummaries);
  const summaries = uniq(fileIds).map((fileId) => {
    const summary = summaryById.get(fileId);
    if (!summary) throw new ApiError('file_unavailable', `File ${fileId} not found.`);
    return summary;
  });
  const holderColumns = { holderId: holder.id, holderType: holder.type, roomId: holder.roomId };
  await tx
    .insert(fileAttachments)
    .values(summaries.map(({ id }) => ({ ...holderColumns, fileId: id })))
    .onConflictDoNothing();
  return summaries;
}

/** Takes the holder's files from it, except `retainedFileIds`. A file that nothing else holds is later swept. */
export async function detachFiles(
  context: ServerContext,
  tx: Transaction,
  holderId: string,
  retainedFileIds: string[] = [],
): Promise<void> {
  const detached = await tx
    .delete(fileAttachments)
    .where(and(eq(fileAttachments.holderId, holderId), notInArray(fileAttachments.fileId, retainedFileIds)))
    .returning();
  if (detached.length === 0) return;
  const fileIds = detached.map(({ fileId }) => fileId);
  await tx
    .update(files)
    .set({ sweepAt: computeSweepTime(context), wasDetached: true })
    .where(inArray(files.id, fileIds));
}

/** Makes `fileIds` the holder's only files. */
export async function replaceFiles(
  context: ServerContext,
  tx: Transaction,
  actor: FileActor,
  fileIds: string[],
  holder: FileHolder,
): Promise<FileSummary[]> {
  const summaries = await attachFiles(tx, actor, fileIds, holder);
  await detachFiles(context, tx, holder.id, fileIds);
  return summaries;
}

/** Attaches a message's file or its linked emoticon's image. Returns the value of the message's `file`. */
export async function attachMessageContent(
  tx: Transaction,
  sender: FileActor,
  { id, roomId, fileId, emoticonRef }: MessageContent,
): Promise<FileSummary | null> {
  if (fileId) return getFirstRow(await attachFiles(tx, sender, [fileId], { type: 'message', id, roomId }));
  const emoticonFileId = emoticonRef && getEmoticonFileId(emoticonRef);
  if (emoticonFileId)
    await attachFiles(tx, sender, [emoticonFileId], { type: 'emoticon_message', id, roomId });
  return null;
}
