import { and, eq, exists, inArray, not, or, type SQL } from 'drizzle-orm';
import type { Actor } from '../../context';
import type { Executor } from '../../db/database';
import { createNotFoundError } from '../../errors/api-error';
import { matchMembership } from '../rooms/room-access';
import { roomMembers } from '../rooms/rooms.tables';
import { fileAttachments, type FileRow, files } from './files.tables';

export type FileActor = Pick<Actor, 'memberId' | 'workspaceId'>;

/** The condition on `files` that the file has a holder that matches `holderCondition`. */
export function matchFileHolder(executor: Executor, holderCondition?: SQL): SQL {
  return exists(
    executor
      .select({ holderId: fileAttachments.holderId })
      .from(fileAttachments)
      .where(and(eq(fileAttachments.fileId, files.id), holderCondition)),
  );
}

/** The condition on `file_attachments` that the holder is a post, or a message in one of `actor`'s rooms. */
function matchReadableHolder(executor: Executor, actor: FileActor): SQL | undefined {
  const memberships = executor
    .select({ roomId: roomMembers.roomId })
    .from(roomMembers)
    .where(matchMembership(actor.memberId, fileAttachments.roomId));
  return or(eq(fileAttachments.holderType, 'post'), exists(memberships));
}

/** The condition on `files` that `actor` owns the file or can read something that holds it. */
export function buildReadableCondition(executor: Executor, actor: FileActor): SQL | undefined {
  return and(
    eq(files.workspaceId, actor.workspaceId),
    or(eq(files.ownerId, actor.memberId), matchFileHolder(executor, matchReadableHolder(executor, actor))),
  );
}

/**
 * The condition on `files` that search and the assistant may return the file to `actor`. Even for its owner,
 * it excludes a profile photo, an emoticon, and a file of a deleted message or of a room that they left.
 */
export function buildSearchableCondition(executor: Executor, actor: FileActor): SQL | undefined {
  const isShared = matchFileHolder(
    executor,
    and(inArray(fileAttachments.holderType, ['message', 'post']), matchReadableHolder(executor, actor)),
  );
  const isOwnNewUpload = and(
    eq(files.ownerId, actor.memberId),
    not(files.wasDetached),
    not(matchFileHolder(executor)),
  );
  return and(eq(files.workspaceId, actor.workspaceId), or(isShared, isOwnNewUpload));
}

async function getFile(
  executor: Executor,
  fileId: string,
  accessCondition: SQL | undefined,
): Promise<FileRow> {
  const [file] = await executor
    .select()
    .from(files)
    .where(and(eq(files.id, fileId), accessCondition));
  if (!file) throw createNotFoundError('File');
  return file;
}

export function getReadableFile(executor: Executor, actor: FileActor, fileId: string): Promise<FileRow> {
  return getFile(executor, fileId, buildReadableCondition(executor, actor));
}

/** Colleagues get only the preview of a profile photo, because the original's EXIF data can hold a location. */
export function getPreviewableFile(executor: Executor, actor: FileActor, fileId: string): Promise<FileRow> {
  const isProfilePhoto = and(
    eq(files.workspaceId, actor.workspaceId),
    matchFileHolder(executor, eq(fileAttachments.holderType, 'profile')),
  );
  return getFile(executor, fileId, or(isProfilePhoto, buildReadableCondition(executor, actor)));
}
