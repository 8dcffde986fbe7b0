import { RESET_MESSAGE_COUNT, type RoomCursor } from '@/contract/sync';

/** A room with more changed messages than this is reset instead. */
export const MAX_PATCH_MESSAGE_COUNT = 200;
const MAX_ROOMS_PER_RESPONSE = 100;
const MAX_ROWS_PER_RESPONSE = 3000;

/** The server's current revisions of one of the member's rooms. */
export type RoomHead = {
  roomId: string;
  rev: number;
  membershipRev: number;
  memberCount: number;
  isLarge: boolean;
};

/** A cursor ahead of the server comes from another history, as after a restore, and is treated as absent. */
export function getUsableCursor(
  head: Pick<RoomHead, 'rev' | 'membershipRev'>,
  cursor?: RoomCursor,
): RoomCursor | undefined {
  if (!cursor || cursor.rev > head.rev || (cursor.membershipRev ?? 0) > head.membershipRev) return undefined;
  return cursor;
}

export function isCursorCurrent(head: RoomHead, cursor?: RoomCursor): boolean {
  return cursor?.rev === head.rev && (cursor.membershipRev ?? head.membershipRev) === head.membershipRev;
}

function estimateRowCount(head: RoomHead, cursor?: RoomCursor): number {
  const memberRowCount = head.isLarge ? 0 : head.memberCount;
  const messageRowCount = cursor
    ? Math.min(head.rev - cursor.rev, MAX_PATCH_MESSAGE_COUNT)
    : RESET_MESSAGE_COUNT;
  return memberRowCount + messageRowCount;
}

/** The leading `staleHeads` that fit in one response. One room always fits. */
export function selectResponseRooms(staleHeads: RoomHead[], cursors: Record<string, RoomCursor>): string[] {
  const roomIds: string[] = [];
  let rowCount = 0;
  for (const head of staleHeads.slice(0, MAX_ROOMS_PER_RESPONSE)) {
    if (rowCount >= MAX_ROWS_PER_RESPONSE) break;
    rowCount += estimateRowCount(head, getUsableCursor(head, cursors[head.roomId]));
    roomIds.push(head.roomId);
  }
  return roomIds;
}
