import { and, desc, eq, inArray, or } from 'drizzle-orm';
import type { FileSource } from '@/contract/search';
import { matchIds } from '../../db/arrays';
import { fileAttachments } from '../files/files.tables';
import type { SearchScope } from './search-scope';

/** For each of `fileIds`, one message or post that holds it and that the actor can open. */
export async function findFileSources(
  { context, roomIds }: SearchScope,
  fileIds: string[],
): Promise<Map<string, FileSource>> {
  if (fileIds.length === 0) return new Map();
  const isReadable = or(eq(fileAttachments.holderType, 'post'), matchIds(fileAttachments.roomId, roomIds));
  const rows = await context.db
    .selectDistinctOn([fileAttachments.fileId])
    .from(fileAttachments)
    .where(and(inArray(fileAttachments.fileId, fileIds), isReadable))
    .orderBy(fileAttachments.fileId, desc(fileAttachments.holderType));
  return new Map(
    rows.map(({ fileId, holderId: id, roomId }) => [
      fileId,
      roomId ? { type: 'message', id, roomId } : { type: 'post', id },
    ]),
  );
}
