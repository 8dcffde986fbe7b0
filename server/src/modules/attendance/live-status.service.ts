import { and, eq, inArray, lte, ne, type SQL, sql } from 'drizzle-orm';
import { keyBy, uniq } from 'es-toolkit';
import { ATTENDANCE_TOPIC } from '@/contract/attendance';
import {
  findLastClockEvent,
  getLiveStatus,
  getStatusExpiry,
  type Timesheet,
} from '@/contract/attendance-status';
import type { ServerContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { publishChange } from '../../realtime/change-notices';
import type { DirectoryChange } from '../members/members.events';
import { members } from '../members/members.tables';
import { refreshOffHours } from '../notifications/off-hours.service';
import { queuePresenceUpdate } from '../presence/presence-updates';
import { workspaces } from '../workspaces/workspaces.tables';
import { type LiveStatusRow, liveStatuses } from './attendance.tables';
import { getLiveRange, loadTimesheets, MEMBER_TIME_ZONE } from './timesheets.service';

const EXPIRY_BATCH_SIZE = 250;

type LiveStatusChange = { previous: LiveStatusRow; next: LiveStatusRow };

function computeLiveStatus(previous: LiveStatusRow, timesheet: Timesheet, now: Date): LiveStatusRow {
  const clockEvent = findLastClockEvent(timesheet, now);
  return {
    ...previous,
    timeZone: timesheet.timeZone,
    status: getLiveStatus(timesheet, now),
    expiresAt: getStatusExpiry(timesheet, now),
    // The timesheet holds only recent dates, so an older event stays as stored.
    ...(clockEvent && { lastClockAction: clockEvent.action, lastClockAt: clockEvent.at }),
  };
}

function publishLiveStatus(context: ServerContext, { previous, next }: LiveStatusChange): void {
  const { workspaceId, memberId, status } = next;
  if (status !== previous.status) {
    queuePresenceUpdate(context, workspaceId, { memberId, attendanceStatus: status });
  }
}

/** Recomputes `lockedRows`, which the caller has locked, and publishes the changes after the commit. */
async function refreshLiveStatuses(
  context: ServerContext,
  tx: Transaction,
  lockedRows: LiveStatusRow[],
): Promise<void> {
  if (lockedRows.length === 0) return;
  const now = context.clock.now();
  const rowByMemberId = keyBy(lockedRows, (row) => row.memberId);
  const timesheets = await loadTimesheets(tx, Object.keys(rowByMemberId), getLiveRange(now));
  const changes = timesheets.flatMap((timesheet) => {
    const previous = rowByMemberId[timesheet.memberId];
    return previous ? { previous, next: computeLiveStatus(previous, timesheet, now) } : [];
  });
  await tx
    .insert(liveStatuses)
    .values(changes.map(({ next }) => next))
    .onConflictDoUpdate({
      target: liveStatuses.memberId,
      set: {
        status: sql`excluded.status`,
        expiresAt: sql`excluded.expires_at`,
        timeZone: sql`excluded.time_zone`,
        lastClockAction: sql`excluded.last_clock_action`,
        lastClockAt: sql`excluded.last_clock_at`,
      },
    });
  for (const change of changes) tx.afterCommit(() => publishLiveStatus(context, change));
  await refreshOffHours(context, tx, Object.keys(rowByMemberId));
}

/**
 * Every write to records or vacations runs through this. It serialises the writes of each member in
 * `memberIds`, which must not be empty, and updates their live statuses in the same transaction.
 */
export function writeAttendance<Result>(
  context: ServerContext,
  workspaceId: string,
  memberIds: string[],
  operation: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  // A fixed lock order prevents deadlocks between batches.
  const sortedMemberIds = uniq(memberIds).sort();
  const expiresAt = context.clock.now().toISOString();
  return runTransaction(context.db, async (tx) => {
    const lockedRows = await tx
      .insert(liveStatuses)
      .values(sortedMemberIds.map((memberId) => ({ memberId, workspaceId, expiresAt })))
      .onConflictDoUpdate({ target: liveStatuses.memberId, set: { workspaceId } })
      .returning();
    const result = await operation(tx);
    await refreshLiveStatuses(context, tx, lockedRows);
    for (const memberId of sortedMemberIds) {
      tx.afterCommit(() => publishChange(context, 'member', memberId, ATTENDANCE_TOPIC));
    }
    return result;
  });
}

/** Applies the passage of time: midnight, half days and forgotten clock-outs. Nodes share the work. */
export async function refreshExpiredStatuses(context: ServerContext): Promise<void> {
  let rowCount: number;
  do {
    rowCount = await runTransaction(context.db, async (tx) => {
      const lockedRows = await tx
        .select()
        .from(liveStatuses)
        .where(lte(liveStatuses.expiresAt, context.clock.now().toISOString()))
        .limit(EXPIRY_BATCH_SIZE)
        .for('update', { skipLocked: true });
      await refreshLiveStatuses(context, tx, lockedRows);
      return lockedRows.length;
    });
  } while (rowCount === EXPIRY_BATCH_SIZE);
}

/** `isAffected` is a condition on `members`, `workspaces` and `liveStatuses`. */
async function expireLiveStatuses(
  context: ServerContext,
  workspaceId: string,
  isAffected: SQL,
): Promise<void> {
  const lockedMemberIds = context.db
    .select({ memberId: liveStatuses.memberId })
    .from(liveStatuses)
    .innerJoin(members, eq(members.id, liveStatuses.memberId))
    .innerJoin(workspaces, eq(workspaces.id, members.workspaceId))
    .where(and(eq(members.workspaceId, workspaceId), isAffected))
    .orderBy(liveStatuses.memberId)
    .for('update', { of: liveStatuses });
  await context.db
    .update(liveStatuses)
    .set({ expiresAt: context.clock.now().toISOString() })
    .where(inArray(liveStatuses.memberId, lockedMemberIds));
}

/** A changed member may have another time zone or other work hours. */
export function expireChangedMembers(context: ServerContext, change: DirectoryChange): Promise<void> {
  return expireLiveStatuses(context, change.workspaceId, eq(members.rev, change.directoryRev));
}

export function expireChangedTimeZones(context: ServerContext, workspaceId: string): Promise<void> {
  return expireLiveStatuses(context, workspaceId, ne(liveStatuses.timeZone, MEMBER_TIME_ZONE));
}
