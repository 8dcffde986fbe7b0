import { randomUUID } from 'node:crypto';
import { and, eq, or } from 'drizzle-orm';
import type { AttendanceRecord } from '@/contract/attendance';
import { type AttendanceRow, attendanceRowKeySchema, attendanceRowSchema } from '@/contract/open-api';
import { getLocalDate } from '@/contract/zoned-time';
import type { ServerContext } from '../../context';
import { ApiError, createFieldError } from '../../errors/api-error';
import { parseInput } from '../../errors/parse-input';
import { attendanceRecords } from '../attendance/attendance.tables';
import { writeAttendance } from '../attendance/live-status.service';
import { loadMemberLookup, type MemberLookup } from './member-lookup.service';
import { isAccepted, mapAcceptedRows, type RowResult } from './row-results';

function buildRecord(row: AttendanceRow, getMember: MemberLookup): AttendanceRecord {
  const { date, clockIn, clockOut } = row;
  const member = getMember(row);
  // The date at the offset of `clockIn` is accepted too, for a member who works away from their time zone.
  if (clockIn && !clockIn.startsWith(date) && getLocalDate(clockIn, member.timeZone) !== date) {
    throw createFieldError({ clockIn: 'date_mismatch' });
  }
  return {
    id: randomUUID(),
    memberId: member.id,
    date,
    clockIn: clockIn ? new Date(clockIn).toISOString() : null,
    clockOut: clockOut ? new Date(clockOut).toISOString() : null,
    status: row.status ?? (clockIn && !clockOut ? 'working' : 'off'),
    source: 'api',
    isCorrected: false,
  };
}

function getGroupKey(memberId: string, date: string): string {
  return `${memberId}:${date}`;
}

async function replaceApiRecords(
  context: ServerContext,
  workspaceId: string,
  records: AttendanceRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const memberIds = records.map(({ memberId }) => memberId);
  const groupConditions = records.map(({ memberId, date }) =>
    and(eq(attendanceRecords.memberId, memberId), eq(attendanceRecords.date, date)),
  );
  await writeAttendance(context, workspaceId, memberIds, async (tx) => {
    await tx
      .delete(attendanceRecords)
      .where(and(eq(attendanceRecords.source, 'api'), or(...groupConditions)));
    await tx.insert(attendanceRecords).values(records);
  });
}

/**
 * The rows of one member and date form a group that replaces that date's earlier API records. A group with
 * an invalid row is refused whole, because half of a split shift would replace a complete one.
 */
export async function storeAttendanceRows(
  context: ServerContext,
  workspaceId: string,
  rows: unknown[],
): Promise<RowResult<AttendanceRecord>[]> {
  const rowKeys = mapAcceptedRows(rows, (row) => parseInput(attendanceRowKeySchema, row));
  const getMember = await loadMemberLookup(context.db, workspaceId, rowKeys.filter(isAccepted));
  const groupKeys = mapAcceptedRows(rowKeys, (rowKey) => getGroupKey(getMember(rowKey).id, rowKey.date));
  const records = mapAcceptedRows(rows, (row) =>
    buildRecord(parseInput(attendanceRowSchema, row), getMember),
  );

  const invalidGroupKeys = new Set(groupKeys.filter((_key, index) => records[index] instanceof ApiError));
  const results = mapAcceptedRows(records, (record) => {
    if (invalidGroupKeys.has(getGroupKey(record.memberId, record.date))) {
      throw new ApiError('invalid_request', 'Another row for the same member and date is invalid.');
    }
    return record;
  });
  await replaceApiRecords(context, workspaceId, results.filter(isAccepted));
  return results;
}
