import { and, eq, exists, inArray, or, type SQL } from 'drizzle-orm';
import type { Actor } from '../../context';
import type { Executor } from '../../db/database';
import { createNotFoundError } from '../../errors/api-error';
import { fileAttachments, type FileRow, files } from './files.tables';

export type FileActor = Pick<Actor, 'memberId' | 'workspaceId'>;

/** The condition on `files` that `actor` owns the file or can read something that holds it. */
export function buildReadableCondition(executor: Executor, actor: FileActor): SQL | undefined {
  const readableHolders = executor
    .select({ holderId: fileAttachments.holderId })
    .from(fileAttachments)
    .where(
      and(eq(fileAttachments.fileId, files.id), inArray(fileAttachments.holderType, ['post', 'profile'])),
    );
  return and(
    eq(files.workspaceId, actor.workspaceId),
    or(eq(files.ownerId, actor.memberId), exists(readableHolders)),
  );
}

export async function getReadableFile(
  executor: Executor,
  actor: FileActor,
  fileId: string,
): Promise<FileRow> {
  const [file] = await executor
    .select()
    .from(files)
    .where(and(eq(files.id, fileId), buildReadableCondition(executor, actor)));
  if (!file) throw createNotFoundError('File');
  return file;
}
