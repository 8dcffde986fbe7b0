import { eq } from 'drizzle-orm';
import type { AttendanceRecord, ShiftCorrection } from '@/contract/attendance';
import { findShiftErrors, resolveShiftTimes } from '@/contract/attendance-corrections';
import { listShifts, type ShiftTimes } from '@/contract/attendance-hours';
import { listRecordsOnDate } from '@/contract/attendance-status';
import { addDays } from '@/contract/calendar-dates';
import { getLocalTime } from '@/contract/zoned-time';
import type { Actor, ServerContext } from '../../context';
import { type Executor, getFirstRow, type Transaction } from '../../db/database';
import { createFieldError, createNotFoundError } from '../../errors/api-error';
import {
  type AuditedFields,
  listAuditChanges,
  type NewAuditEntry,
  recordAuditEntry,
} from '../audit/audit.service';
import { type AttendanceMember, getMemberWithHistory } from './attendance-access.service';
import { attendanceRecords } from './attendance.tables';
import { assertBelowShiftLimit, createManagedByApiError } from './clock.service';
import { writeAttendance } from './live-status.service';
import { loadTimesheet } from './timesheets.service';

type AuditedCorrection = {
  date: string;
  previous?: Partial<AttendanceRecord>;
  next?: ShiftTimes;
  reason?: string;
};

function buildAuditEntry(
  member: AttendanceMember,
  { date, previous, next, reason }: AuditedCorrection,
): NewAuditEntry {
  const getLocalTimes = (shift?: Partial<AttendanceRecord>): AuditedFields => ({
    clockIn: shift?.clockIn && getLocalTime(shift.clockIn, member.timeZone),
    clockOut: shift?.clockOut && getLocalTime(shift.clockOut, member.timeZone),
  });
  const changes = listAuditChanges(getLocalTimes(previous), {
    ...getLocalTimes(next),
    reason: reason || null,
  });
  return { action: 'attendance_corrected', values: { name: member.name, date }, changes };
}

async function getRecord(executor: Executor, recordId: string): Promise<AttendanceRecord> {
  const [record] = await executor.select().from(attendanceRecords).where(eq(attendanceRecords.id, recordId));
  if (!record) throw createNotFoundError('Attendance record');
  return record;
}

/** Updates `previous` if it has an `id`, and otherwise adds a shift on its date. */
async function saveShift(
  context: ServerContext,
  tx: Transaction,
  { actor, member }: { actor: Actor; member: AttendanceMember },
  previous: Partial<AttendanceRecord> & { date: string },
  correction: ShiftCorrection,
): Promise<AttendanceRecord> {
  const { id, date } = previous;
  const timesheet = await loadTimesheet(tx, member.id, {
    startDate: addDays(date, -2),
    endDate: addDays(date, 1),
  });
  if (listRecordsOnDate(timesheet, date).some(({ source }) => source === 'api'))
    throw createManagedByApiError();
  if (id === undefined) assertBelowShiftLimit(timesheet, date);

  const next = resolveShiftTimes(correction, previous, member.timeZone);
  const otherShifts = listShifts(timesheet.records).filter((shift) => shift.id !== id);
  const fieldErrors = findShiftErrors(next, otherShifts, context.clock.now());
  if (fieldErrors) throw createFieldError(fieldErrors);

  await recordAuditEntry(
    context,
    tx,
    actor,
    buildAuditEntry(member, { date, previous, next, reason: correction.reason }),
  );
  const openStatus = previous.status === 'away' ? 'away' : 'working';
  const update = { ...next, status: next.clockOut === null ? openStatus : 'off', isCorrected: true } as const;
  return tx
    .insert(attendanceRecords)
    .values({ ...update, id, date, memberId: member.id, source: 'app' })
    .onConflictDoUpdate({ target: attendanceRecords.id, set: update })
    .returning()
    .then(getFirstRow);
}

export async function addShift(
  context: ServerContext,
  actor: Actor,
  memberId: string,
  { date, ...correction }: ShiftCorrection & { date: string },
): Promise<AttendanceRecord> {
  const member = await getMemberWithHistory(context.db, actor, memberId);
  return writeAttendance(context, actor.workspaceId, [memberId], (tx) =>
    saveShift(context, tx, { actor, member }, { date }, correction),
  );
}

export async function correctShift(
  context: ServerContext,
  actor: Actor,
  recordId: string,
  correction: ShiftCorrection,
): Promise<AttendanceRecord> {
  const { memberId } = await getRecord(context.db, recordId);
  const member = await getMemberWithHistory(context.db, actor, memberId);
  return writeAttendance(context, actor.workspaceId, [memberId], async (tx) =>
    // Read again under the lock, because a concurrent request may have changed the record.
    saveShift(context, tx, { actor, member }, await getRecord(tx, recordId), correction),
  );
}

export async function deleteShift(context: ServerContext, actor: Actor, recordId: string): Promise<void> {
  const { memberId } = await getRecord(context.db, recordId);
  const member = await getMemberWithHistory(context.db, actor, memberId);
  await writeAttendance(context, actor.workspaceId, [memberId], async (tx) => {
    const previous = await getRecord(tx, recordId);
    if (previous.source === 'api') throw createManagedByApiError();
    await tx.delete(attendanceRecords).where(eq(attendanceRecords.id, recordId));
    await recordAuditEntry(context, tx, actor, buildAuditEntry(member, { date: previous.date, previous }));
  });
}
