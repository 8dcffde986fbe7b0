import { intersectionBy, orderBy, uniqBy } from 'es-toolkit';
import { definePerServer, type ServerContext } from '../../context';
import { createBatchQueue } from '../../db/batch-queue';
import { runTransaction, type Transaction } from '../../db/database';
import { type ApiError, createNotFoundError } from '../../errors/api-error';
import { listMemberships, publishMembership } from '../rooms/memberships.service';
import { lockRoomRows } from '../rooms/room-store';
import { scheduleReceiptBroadcast } from './receipt-broadcasts';

const MAX_RECEIPTS_PER_COMMIT = 1000;

type MembershipKey = { roomId: string; memberId: string };
type Receipt = MembershipKey & { seq: number };
type MovedMarker = MembershipKey & { memberCount: number; isLarge: boolean };

/**
 * Stamps each moved marker with its room's next revision, and leaves `published_rev` for the broadcast.
 * A large room's receipts are not broadcast, so they must not make its devices' cursors stale.
 */
const ADVANCE_MARKERS = {
  name: 'advance_markers',
  text: `
    with moved as (
      update room_members
      set last_read_seq = least(receipt.seq, last_seq), rev = rooms.rev + 1, membership_rev = membership_rev + 1
      from unnest((select $1::uuid[]), (select $2::uuid[]), (select $3::bigint[])) as receipt("roomId", "memberId", seq)
      join rooms on rooms.id = "roomId"
      where (room_id, member_id) = ("roomId", "memberId")
        and not has_left and last_read_seq < least(receipt.seq, last_seq)
      returning "roomId", "memberId", member_count as "memberCount", is_large as "isLarge"
    ), revised as (
      update rooms set rev = rev + 1 where id = any(array(select "roomId" from moved where not "isLarge"))
    )
    select * from moved`,
};

function formatKey({ roomId, memberId }: MembershipKey): string {
  return `${roomId}:${memberId}`;
}

/** Moves read markers forward. `tx` holds the room locks, and `receipts` has at most one item per membership. */
export async function advanceMarkers(
  context: ServerContext,
  tx: Transaction,
  receipts: Receipt[],
): Promise<MembershipKey[]> {
  const values = [
    receipts.map(({ roomId }) => roomId),
    receipts.map(({ memberId }) => memberId),
    receipts.map(({ seq }) => seq),
  ];
  const { rows } = await tx.$client.query<MovedMarker>({ ...ADVANCE_MARKERS, values });
  tx.afterCommit(() => {
    for (const { roomId, memberCount, isLarge } of rows) {
      if (!isLarge) scheduleReceiptBroadcast(context, roomId, memberCount);
    }
  });
  return rows;
}

async function commitReceipts(
  context: ServerContext,
  receipts: Receipt[],
): Promise<(ApiError | undefined)[]> {
  const highestReceipts = uniqBy(orderBy(receipts, ['seq'], ['desc']), formatKey);
  const roomIds = highestReceipts.map(({ roomId }) => roomId);
  // PostgreSQL runs pipelined statements in order.
  const [, movedMarkers, memberships] = await runTransaction(context.db, (tx) =>
    Promise.all([
      lockRoomRows(tx, roomIds),
      advanceMarkers(context, tx, highestReceipts),
      listMemberships(tx, highestReceipts),
    ]),
  );
  for (const membership of intersectionBy(memberships, movedMarkers, formatKey)) {
    publishMembership(context, membership);
  }
  const memberKeys = new Set(memberships.map(formatKey));
  return receipts.map((receipt) =>
    memberKeys.has(formatKey(receipt)) ? undefined : createNotFoundError('Room'),
  );
}

/** A receipt is committed and acknowledged at once. Only its broadcast to the room is delayed. */
export const getReceiptQueue = definePerServer((context) =>
  createBatchQueue<Receipt, undefined>(MAX_RECEIPTS_PER_COMMIT, (receipts) =>
    commitReceipts(context, receipts),
  ),
);
