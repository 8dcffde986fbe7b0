import { and, desc, eq, inArray, or } from 'drizzle-orm';
import type { FileSource } from '@/contract/search';
import { fileAttachments } from '../files/files.tables';
import { matchAnyId } from './search-conditions';
import type { SearchScope } from './search-scope';

/** For each of `fileIds`, one message or post that holds it and that the actor can open. */
export async function findFileSources(
  { context, roomIds }: SearchScope,
  fileIds: string[],
): Promise<Map<string, FileSource>> {
  const isReadable = or(eq(fileAttachments.holderType, 'post'), matchAnyId(fileAttachments.roomId, roomIds));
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
