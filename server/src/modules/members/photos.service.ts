import { eq } from 'drizzle-orm';
import type { Member } from '@/contract/members';
import type { Actor, ServerContext } from '../../context';
import { getFirstRow, runTransaction } from '../../db/database';
import { ApiError } from '../../errors/api-error';
import { replaceFiles } from '../files/attachments.service';
import { lockDirectory, serializeMember } from './directory.service';
import { members } from './members.tables';

/** Makes the uploaded image `photoId` the actor's photo, which the whole workspace may then read. */
export function setOwnPhoto(context: ServerContext, actor: Actor, photoId: string | null): Promise<Member> {
  return runTransaction(context.db, async (tx) => {
    const { directoryRev: rev } = await lockDirectory(context, tx, actor.workspaceId);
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
