import { and, desc, eq, inArray, lte, not, or, type SQL, sql } from 'drizzle-orm';
import { MAX_EMOTICON_BYTES } from '@/contract/emoticons';
import { fileSummarySchema } from '@/contract/files';
import {
  type Usage,
  USAGE_FILES_PAGE_SIZE,
  type UsageFile,
  type UsageFilesQuery,
  type UsageScope,
} from '@/contract/usage';
import type { Actor, ServerContext } from '../../context';
import { type Executor, runTransaction } from '../../db/database';
import { ApiError } from '../../errors/api-error';
import { recordAuditEntry } from '../audit/audit.service';
import { buildReadableCondition, matchFileHolder } from '../files/file-access';
import { fileAttachments, files } from '../files/files.tables';
import { deleteFiles } from '../files/removal.service';
import { getStorageUsage } from '../files/storage-usage.service';
import { countSeats } from '../members/directory.service';
import { getWorkspace } from '../workspaces/workspaces.service';
import { enqueueMessageUpdates } from './usage.jobs';

export async function getUsage(executor: Executor, workspaceId: string): Promise<Usage> {
  const [{ plan, storageLimitBytes, memberLimit }, { usedBytes }, seatCount] = await Promise.all([
    getWorkspace(executor, workspaceId),
    getStorageUsage(executor, workspaceId),
    countSeats(executor, workspaceId),
  ]);
  return { plan, storageUsedBytes: usedBytes, storageLimitBytes, seatCount, memberLimit };
}

/** Profile photos and emoticons are excluded: they are released where they were added. */
function buildRemovableCondition(executor: Executor, actor: Actor, scope: UsageScope): SQL | undefined {
  const isEmoticon = and(
    inArray(fileAttachments.holderType, ['emoticon_link', 'emoticon_message']),
    lte(files.sizeBytes, MAX_EMOTICON_BYTES),
  );
  const isExcluded = matchFileHolder(executor, or(eq(fileAttachments.holderType, 'profile'), isEmoticon));
  const isInScope =
    scope === 'mine' ? eq(files.ownerId, actor.memberId) : eq(files.workspaceId, actor.workspaceId);
  return and(isInScope, not(isExcluded));
}

export async function listRemovableFiles(
  executor: Executor,
  actor: Actor,
  { scope, afterSizeBytes, afterId }: UsageFilesQuery,
): Promise<UsageFile[]> {
  if (scope === 'workspace' && actor.role !== 'admin') {
    throw new ApiError('forbidden', 'The scope "workspace" requires the admin role.');
  }
  const isAfterCursor = afterId
    ? sql`(${files.sizeBytes}, ${files.id}) < (${afterSizeBytes ?? 0}, ${afterId})`
    : undefined;
  const rows = await executor
    .select()
    .from(files)
    .where(and(buildRemovableCondition(executor, actor, scope), isAfterCursor))
    .orderBy(desc(files.sizeBytes), desc(files.id))
    .limit(USAGE_FILES_PAGE_SIZE);
  const fileIds = rows.map(({ id }) => id);
  const readableRows = await executor
    .select({ id: files.id })
    .from(files)
    .where(and(inArray(files.id, fileIds), buildReadableCondition(executor, actor)));
  const readableIds = new Set(readableRows.map(({ id }) => id));
  return rows.map((row) => {
    const { id, ownerId, sizeBytes, createdAt } = row;
    return {
      id,
      ownerId,
      sizeBytes,
      createdAt,
      summary: readableIds.has(id) ? fileSummarySchema.parse(row) : null,
    };
  });
}

/** Members remove their own files, and admins any in the workspace. Resolves with the number removed. */
export async function removeFiles(context: ServerContext, actor: Actor, fileIds: string[]): Promise<number> {
  const scope = actor.role === 'admin' ? 'workspace' : 'mine';
  return runTransaction(context.db, async (tx) => {
    const rows = await tx
      .select()
      .from(files)
      .where(and(inArray(files.id, fileIds), buildRemovableCondition(tx, actor, scope)))
      .orderBy(files.id)
      .for('update');
    await enqueueMessageUpdates(context, tx, rows);
    await deleteFiles(context, tx, rows);
    if (rows.some(({ ownerId }) => ownerId !== actor.memberId)) {
      await recordAuditEntry(context, tx, actor, {
        action: 'files_removed',
        values: { fileCount: rows.length },
      });
    }
    return rows.length;
  });
}
