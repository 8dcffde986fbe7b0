import { and, eq, exists, inArray, or, type SQL } from 'drizzle-orm';
import type { Actor } from '../../context';
import type { Executor } from '../../db/database';
import { createNotFoundError } from '../../errors/api-error';
import { matchMembership } from '../rooms/room-access';
import { roomMembers } from '../rooms/rooms.tables';
import { fileAttachments, type FileRow, files } from './files.tables';

export type FileActor = Pick<Actor, 'memberId' | 'workspaceId'>;

/** The condition on `files` that `actor` owns the file or can read something that holds it. */
export function buildReadableCondition(executor: Executor, actor: FileActor): SQL | undefined {
  const isWorkspaceWide = inArray(fileAttachments.holderType, ['post', 'profile']);
  const memberships = executor
    .select({ roomId: roomMembers.roomId })
    .from(roomMembers)
    .where(matchMembership(actor.memberId, fileAttachments.roomId));
  const readableHolders = executor
    .select({ holderId: fileAttachments.holderId })
    .from(fileAttachments)
    .where(and(eq(fileAttachments.fileId, files.id), or(isWorkspaceWide, exists(memberships))));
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
