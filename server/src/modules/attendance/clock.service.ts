import { eq } from 'drizzle-orm';
import type { AttendanceRecord, ClockAction } from '@/contract/attendance';
import {
  findCurrentShift,
  isManagedByApi,
  listRecordsOnDate,
  type Timesheet,
} from '@/contract/attendance-status';
import { getLocalDate } from '@/contract/zoned-time';
import type { Actor, ServerContext } from '../../context';
import { ApiError } from '../../errors/api-error';
import { attendanceRecords } from './attendance.tables';
import { writeAttendance } from './live-status.service';
import { getLiveRange, loadTimesheet } from './timesheets.service';

const MAX_SHIFTS_PER_DATE = 50;

export function createManagedByApiError(): ApiError {
  return new ApiError('attendance_managed_by_api', 'Data from the open API can be changed only through it.');
}

export function assertBelowShiftLimit(timesheet: Timesheet, date: string): void {
  if (listRecordsOnDate(timesheet, date).length >= MAX_SHIFTS_PER_DATE) {
    throw new ApiError('shift_limit_reached', `${date} already has ${MAX_SHIFTS_PER_DATE} shifts.`);
  }
}

function getShiftUpdate(action: ClockAction, now: Date): Partial<AttendanceRecord> {
  if (action === 'out') return { status: 'off', clockOut: now.toISOString() };
  return { status: action === 'away' ? 'away' : 'working' };
}

/** Applies `action` at the server's time. `in` during a shift continues that shift, so a retry is safe. */
export function recordClockAction(context: ServerContext, actor: Actor, action: ClockAction): Promise<void> {
  const { workspaceId, memberId } = actor;
  return writeAttendance(context, workspaceId, [memberId], async (tx) => {
    const now = context.clock.now();
    const timesheet = await loadTimesheet(tx, memberId, getLiveRange(now));
    if (isManagedByApi(timesheet, now)) throw createManagedByApiError();

    const currentShift = findCurrentShift(timesheet, now);
    if (currentShift) {
      await tx
        .update(attendanceRecords)
        .set(getShiftUpdate(action, now))
        .where(eq(attendanceRecords.id, currentShift.id));
      return;
    }
    if (action !== 'in') throw new ApiError('not_clocked_in', `The action "${action}" requires a clock-in.`);
    const date = getLocalDate(now, timesheet.timeZone);
    assertBelowShiftLimit(timesheet, date);
    await tx
      .insert(attendanceRecords)
      .values({ memberId, date, clockIn: now.toISOString(), status: 'working', source: 'app' });
  });
}
