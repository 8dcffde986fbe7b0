import { and, eq, lte, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { groupBy, isEqual, keyBy } from 'es-toolkit';
import { addDays } from '@/contract/calendar-dates';
import { NOTIFICATIONS_TOPIC, PEER_OFF_HOURS_TOPIC } from '@/contract/notifications';
import { getOffHours, getOffHoursExpiry, type OffHoursSchedule } from '@/contract/off-hours';
import { changedEvent } from '@/contract/realtime';
import { getLocalDate } from '@/contract/zoned-time';
import type { ServerContext } from '../../context';
import { matchIds } from '../../db/arrays';
import { runTransaction, type Transaction } from '../../db/database';
import { emitEvent } from '../../realtime/broadcast';
import { liveStatuses } from '../attendance/attendance.tables';
import { listVacations, MEMBER_TIME_ZONE } from '../attendance/timesheets.service';
import { members } from '../members/members.tables';
import { roomMembers, rooms } from '../rooms/rooms.tables';
import { workspaces } from '../workspaces/workspaces.tables';
import { type NotificationStateRow, notificationStates } from './notifications.tables';
import { lockStates } from './recipients';
import { createSummaries } from './summaries.service';

const EXPIRY_BATCH_SIZE = 100;
/** A vacation holds notifications past its end date, over the days off and the vacations that follow it. */
const PAST_VACATION_DAYS = 31;
const FUTURE_VACATION_DAYS = 366;

type MemberSchedule = { state: NotificationStateRow; schedule: OffHoursSchedule };

async function loadSchedules(
  tx: Transaction,
  states: NotificationStateRow[],
  now: Date,
): Promise<MemberSchedule[]> {
  const stateByMemberId = keyBy(states, ({ memberId }) => memberId);
  const memberIds = Object.keys(stateByMemberId);
  const today = getLocalDate(now, 'UTC');
  const range = {
    startDate: addDays(today, -PAST_VACATION_DAYS),
    endDate: addDays(today, FUTURE_VACATION_DAYS),
  };
  const vacationsByMemberId = groupBy(await listVacations(tx, memberIds, range), ({ memberId }) => memberId);
  const rows = await tx
    .select({
      id: members.id,
      timeZone: MEMBER_TIME_ZONE,
      workHours: members.workHours,
      action: liveStatuses.lastClockAction,
      at: liveStatuses.lastClockAt,
    })
    .from(members)
    .innerJoin(workspaces, eq(workspaces.id, members.workspaceId))
    .leftJoin(liveStatuses, eq(liveStatuses.memberId, members.id))
    .where(matchIds(members.id, memberIds));
  return rows.flatMap(({ id, action, at, ...calendar }) => {
    const state = stateByMemberId[id];
    if (!state) return [];
    const vacations = vacationsByMemberId[id] ?? [];
    const lastClockEvent = action && at ? { action, at } : null;
    return { state, schedule: { ...calendar, vacations, lastClockEvent, settings: state.settings } };
  });
}

function computeState({ state, schedule }: MemberSchedule, now: Date): NotificationStateRow {
  const offHours = getOffHours(schedule, now);
  const heldSince = offHours && (state.heldSince ?? now.toISOString());
  return { ...state, offHours, heldSince, expiresAt: getOffHoursExpiry(schedule, now) };
}

/** Notifies the devices of `memberIds`, and of everyone who has a direct chat with one of them, after the commit. */
async function publishOffHours(context: ServerContext, tx: Transaction, memberIds: string[]): Promise<void> {
  if (memberIds.length === 0) return;
  const peers = alias(roomMembers, 'peers');
  const peerRows = await tx
    .selectDistinct({ id: peers.memberId })
    .from(roomMembers)
    .innerJoin(rooms, and(eq(rooms.id, roomMembers.roomId), eq(rooms.type, 'direct')))
    .innerJoin(peers, and(eq(peers.roomId, rooms.id), ne(peers.memberId, roomMembers.memberId)))
    .where(matchIds(roomMembers.memberId, memberIds));
  const peerIds = peerRows.map(({ id }) => id);
  tx.afterCommit(() => {
    emitEvent(context, 'member', memberIds, changedEvent, { topic: NOTIFICATIONS_TOPIC });
    emitEvent(context, 'member', peerIds, changedEvent, { topic: PEER_OFF_HOURS_TOPIC });
  });
}

/** The row lock makes exactly one transaction see each end of off hours, and that one creates the summary. */
async function refreshLockedStates(
  context: ServerContext,
  tx: Transaction,
  states: NotificationStateRow[],
): Promise<void> {
  if (states.length === 0) return;
  const now = context.clock.now();
  const schedules = await loadSchedules(tx, states, now);
  const changes = schedules.map((entry) => ({ previous: entry.state, next: computeState(entry, now) }));
  await tx
    .insert(notificationStates)
    .values(changes.map(({ next }) => next))
    .onConflictDoUpdate({
      target: notificationStates.memberId,
      set: {
        offHours: sql`excluded.off_hours`,
        heldSince: sql`excluded.held_since`,
        expiresAt: sql`excluded.expires_at`,
      },
    });

  const endedPeriods = changes.flatMap(({ previous: { memberId, heldSince }, next }) =>
    heldSince && !next.offHours ? { memberId, since: heldSince, until: now.toISOString() } : [],
  );
  await createSummaries(context, tx, endedPeriods);
  const changedIds = changes
    .filter(({ previous, next }) => !isEqual(previous.offHours, next.offHours))
    .map(({ next }) => next.memberId);
  await publishOffHours(context, tx, changedIds);
}

/** Recomputes the off hours of `memberIds` inside the transaction that changed their attendance or settings. */
export async function refreshOffHours(
  context: ServerContext,
  tx: Transaction,
  memberIds: string[],
): Promise<void> {
  await refreshLockedStates(context, tx, await lockStates(tx, memberIds));
}

/** Applies the passage of time. Nodes share the work. */
export async function refreshExpiredOffHours(context: ServerContext): Promise<void> {
  let rowCount: number;
  do {
    rowCount = await runTransaction(context.db, async (tx) => {
      const states = await tx
        .select()
        .from(notificationStates)
        .where(lte(notificationStates.expiresAt, context.clock.now().toISOString()))
        .limit(EXPIRY_BATCH_SIZE)
        .for('update', { skipLocked: true });
      await refreshLockedStates(context, tx, states);
      return states.length;
    });
  } while (rowCount === EXPIRY_BATCH_SIZE);
}
