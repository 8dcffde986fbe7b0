import { and, desc, eq, isNotNull, lt } from 'drizzle-orm';
import { ROOM_FILES_PAGE_SIZE, type RoomFile } from '@/contract/files';
import type { Executor } from '../../db/database';
import { messages } from '../messages/messages.tables';
import { getJoinedRoom } from '../rooms/room-access';

export async function listRoomFiles(
  executor: Executor,
  memberId: string,
  roomId: string,
  beforeSeq: number | undefined,
): Promise<RoomFile[]> {
  await getJoinedRoom(executor, memberId, roomId);
  const { id: messageId, seq, senderId, createdAt, file } = messages;
  const isBeforeCursor = beforeSeq === undefined ? undefined : lt(seq, beforeSeq);
  const rows = await executor
    .select({ messageId, seq, senderId, createdAt, file })
    .from(messages)
    .where(and(eq(messages.roomId, roomId), isNotNull(messages.fileId), isBeforeCursor))
    .orderBy(desc(seq))
    .limit(ROOM_FILES_PAGE_SIZE);
  return rows.filter((row): row is RoomFile => row.file !== null);
}
