import { and, eq } from 'drizzle-orm';
import type { ThreadRead } from '@/contract/messages';
import type { ServerContext } from '../../context';
import { getFirstRow, runTransaction, type Transaction } from '../../db/database';
import { getReadableMessage } from '../messages/message-access';
import { messages, threadReadColumns, threadReads } from '../messages/messages.tables';
import { IS_UNREAD_MESSAGE, listMemberships, publishMembership } from '../rooms/memberships.service';
import { getJoinedRoom, matchMembership } from '../rooms/room-access';
import { lockRoomRows } from '../rooms/room-store';
import { NEXT_MEMBERSHIP_REV, roomMembers } from '../rooms/rooms.tables';
import { advanceMarkers } from './receipts.service';

/** Returns the stored marker, which never moves back. */
async function saveThreadRead(
  tx: Transaction,
  memberId: string,
  threadRead: ThreadRead,
): Promise<ThreadRead> {
  const [stored] = await tx
    .select(threadReadColumns)
    .from(threadReads)
    .where(and(eq(threadReads.parentId, threadRead.parentId), eq(threadReads.memberId, memberId)));
  if (stored && stored.lastReadSeq >= threadRead.lastReadSeq) return stored;

  const { membershipRev } = await tx
    .update(roomMembers)
    .set({ membershipRev: NEXT_MEMBERSHIP_REV })
    .where(matchMembership(memberId, threadRead.roomId))
    .returning({ membershipRev: roomMembers.membershipRev })
    .then(getFirstRow);
  const values = { ...threadRead, memberId, membershipRev };
  await tx
    .insert(threadReads)
    .values(values)
    .onConflictDoUpdate({ target: [threadReads.parentId, threadReads.memberId], set: values });
  return threadRead;
}

/** The highest `seq` that the room's marker can take without passing an unread top-level message. */
async function getMaxMarkerSeq(tx: Transaction, memberId: string, roomId: string): Promise<number> {
  const unread = tx
    .select({ seq: messages.seq })
    .from(messages)
    .where(IS_UNREAD_MESSAGE)
    .orderBy(messages.seq)
    .limit(1)
    .as('unread');
  const [firstUnread] = await tx
    .select({ seq: unread.seq })
    .from(roomMembers)
    .crossJoinLateral(unread)
    .where(matchMembership(memberId, roomId));
  return firstUnread ? firstUnread.seq - 1 : Infinity;
}

export async function readThread(
  context: ServerContext,
  memberId: string,
  { parentId, seq }: { parentId: string; seq: number },
): Promise<void> {
  const { roomId, lastReply } = await getReadableMessage(context.db, memberId, parentId);
  if (lastReply === null) return;
  const lastReadSeq = Math.min(seq, lastReply.seq);

  await runTransaction(context.db, async (tx) => {
    await lockRoomRows(tx, [roomId]);
    await getJoinedRoom(tx, memberId, roomId);
    const threadRead = await saveThreadRead(tx, memberId, { roomId, parentId, lastReadSeq });
    const roomSeq = Math.min(lastReadSeq, await getMaxMarkerSeq(tx, memberId, roomId));
    await advanceMarkers(context, tx, [{ roomId, memberId, seq: roomSeq }]);
    const membership = getFirstRow(await listMemberships(tx, [{ roomId, memberId }]));
    tx.afterCommit(() => publishMembership(context, membership, [threadRead]));
  });
}
