import { and, eq } from 'drizzle-orm';
import type { Member } from '@/contract/members';
import type { Actor, ServerContext } from '../../context';
import { type Executor, getFirstRow, runTransaction } from '../../db/database';
import { ApiError } from '../../errors/api-error';
import { replaceFiles } from '../files/attachments.service';
import { files } from '../files/files.tables';
import { lockDirectory, serializeMember } from './directory.service';
import { members } from './members.tables';

/** A profile photo is exempt from storage clean-up, so another member's file must not become one. */
async function assertOwnFile(executor: Executor, actor: Actor, fileId: string): Promise<void> {
  const fileCount = await executor.$count(
    files,
    and(eq(files.id, fileId), eq(files.ownerId, actor.memberId)),
  );
  if (fileCount === 0)
    throw new ApiError('file_unavailable', `File ${fileId} is not an upload of the caller.`);
}

/** Makes the uploaded image `photoId` the actor's photo, whose preview the whole workspace may then read. */
export function setOwnPhoto(context: ServerContext, actor: Actor, photoId: string | null): Promise<Member> {
  return runTransaction(context.db, async (tx) => {
    const { directoryRev: rev } = await lockDirectory(context, tx, actor.workspaceId);
    if (photoId !== null) await assertOwnFile(tx, actor, photoId);
    const fileIds = photoId === null ? [] : [photoId];
    const [photo] = await replaceFiles(context, tx, actor, fileIds, { type: 'profile', id: actor.memberId });
    if (photo && !photo.hasPreview) {
      throw new ApiError('unsupported_photo', 'A photo must be a JPEG, PNG, WebP, GIF or AVIF image.');
    }
    const rows = await tx
      .update(members)
      .set({ photoId, rev })
      .where(eq(members.id, actor.memberId))
      .returning();
    return serializeMember(getFirstRow(rows));
  });
}
