import { and, eq, lt, sql } from 'drizzle-orm';
import { orderBy, uniqBy } from 'es-toolkit';
import type { RoomMember } from '@/contract/rooms';
import { definePerServer, type ServerContext } from '../../context';
import { bindCounters, bindIds } from '../../db/arrays';
import { createBatchQueue } from '../../db/batch-queue';
import { runTransaction, type Transaction } from '../../db/database';
import { type ApiError, createNotFoundError } from '../../errors/api-error';
import { listMemberships, publishMembership } from '../rooms/memberships.service';
import { changeRooms, getWriter, type RoomWriters } from '../rooms/room-transaction';
import { NEXT_MEMBERSHIP_REV, roomMemberColumns, roomMembers } from '../rooms/rooms.tables';
import { scheduleReceiptBroadcast } from './receipt-broadcasts';

const MAX_RECEIPTS_PER_COMMIT = 1000;

export type Receipt = { roomId: string; memberId: string; seq: number };

/** Stamps each moved marker with its room's next revision, and returns those rows. */
function updateMarkers(tx: Transaction, writers: RoomWriters, receipts: Receipt[]): Promise<RoomMember[]> {
  const highestReceipts = uniqBy(
    orderBy(receipts, ['seq'], ['desc']),
    ({ roomId, memberId }) => `${roomId}:${memberId}`,
  );
  const rows = highestReceipts.map((receipt) => ({
    ...receipt,
    room: getWriter(writers, receipt.roomId).room,
  }));
  const receiptTable = sql`unnest(
    ${bindIds(rows.map(({ roomId }) => roomId))},
    ${bindIds(rows.map(({ memberId }) => memberId))},
    ${bindCounters(rows.map(({ seq, room }) => Math.min(seq, room.lastSeq)))},
    ${bindCounters(rows.map(({ room }) => room.rev + 1))}
  ) as receipt(room_id, member_id, seq, rev)`;
  return tx
    .update(roomMembers)
    .set({ lastReadSeq: sql`receipt.seq`, rev: sql`receipt.rev`, membershipRev: NEXT_MEMBERSHIP_REV })
    .from(receiptTable)
    .where(
      and(
        eq(roomMembers.roomId, sql`receipt.room_id`),
        eq(roomMembers.memberId, sql`receipt.member_id`),
        lt(roomMembers.lastReadSeq, sql`receipt.seq`),
      ),
    )
    .returning(roomMemberColumns);
}

/** Moves read markers forward inside a deferred `changeRooms`, and returns the rows that moved. */
export async function advanceMarkers(
  context: ServerContext,
  tx: Transaction,
  writers: RoomWriters,
  receipts: Receipt[],
): Promise<RoomMember[]> {
  const movedRows = await updateMarkers(tx, writers, receipts);
  for (const { roomId } of uniqBy(movedRows, (row) => row.roomId)) {
    const writer = getWriter(writers, roomId);
    // A large room's receipts are not broadcast, so they must not make its devices' cursors stale.
    if (writer.room.isLarge) continue;
    writer.allocateRev();
    tx.afterCommit(() => scheduleReceiptBroadcast(context, writer.room));
  }
  return movedRows;
}

async function applyReceipts(
  context: ServerContext,
  tx: Transaction,
  writers: RoomWriters,
  receipts: Receipt[],
): Promise<(ApiError | undefined)[]> {
  const isFromMember = ({ roomId, memberId }: Receipt): boolean =>
    writers.get(roomId)?.memberIds.has(memberId) ?? false;
  const movedRows = await advanceMarkers(context, tx, writers, receipts.filter(isFromMember));
  const memberships = await listMemberships(tx, movedRows);
  tx.afterCommit(() => memberships.forEach((membership) => publishMembership(context, membership)));
  return receipts.map((receipt) => (isFromMember(receipt) ? undefined : createNotFoundError('Room')));
}

function commitReceipts(context: ServerContext, receipts: Receipt[]): Promise<(ApiError | undefined)[]> {
  const roomIds = receipts.map(({ roomId }) => roomId);
  return runTransaction(context.db, (tx) =>
    changeRooms(context, tx, roomIds, (writers) => applyReceipts(context, tx, writers, receipts), 'deferred'),
  );
}

/** A receipt is committed and acknowledged at once. Only its broadcast to the room is delayed. */
export const getReceiptQueue = definePerServer((context) =>
  createBatchQueue<Receipt, undefined>(MAX_RECEIPTS_PER_COMMIT, (receipts) =>
    commitReceipts(context, receipts),
  ),
);
