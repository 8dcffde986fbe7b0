import dayjs from 'dayjs';
import type { AttendanceStatus } from '@/contract/attendance';
import { addDays, getIsoWeekday, listDates } from '@/contract/calendar-dates';
import type { NewVacation } from '@/contract/vacations';
import { convertToInstant, getLocalDate } from '@/contract/zoned-time';
import type { ServerContext } from '@/server/src/context';
import {
  type AttendanceMember,
  getAttendanceMember,
} from '@/server/src/modules/attendance/attendance-access.service';
import { attendanceRecords } from '@/server/src/modules/attendance/attendance.tables';
import { writeAttendance } from '@/server/src/modules/attendance/live-status.service';
import { createVacation } from '@/server/src/modules/attendance/vacations.service';
import { DEMO_ADMIN_KEY, type DemoCompany, type DemoMemberKey } from './company';

const HISTORY_DAY_COUNT = 28;

type NewRecord = typeof attendanceRecords.$inferInsert;
type DemoSchedule = {
  dailyHours: number;
  status: AttendanceStatus;
  source?: 'api';
  hasMissingClockOut?: boolean;
};

const SCHEDULE_BY_MEMBER: Record<DemoMemberKey, DemoSchedule> = {
  jiwon: { dailyHours: 8, status: 'working' },
  seoyeon: { dailyHours: 9.5, status: 'working' },
  haruka: { dailyHours: 8, status: 'away' },
  minho: { dailyHours: 11, status: 'working' },
  wei: { dailyHours: 8.5, status: 'working', hasMissingClockOut: true },
  mateo: { dailyHours: 7.5, status: 'vacation' },
  quang: { dailyHours: 8.5, status: 'working', source: 'api' },
  mai: { dailyHours: 8, status: 'working', source: 'api' },
  ploy: { dailyHours: 8, status: 'off' },
  sari: { dailyHours: 8.5, status: 'working' },
  olivia: { dailyHours: 6, status: 'off' },
  daniel: { dailyHours: 8, status: 'away' },
};

function addMinutes(instant: Date | string, minuteCount: number): string {
  return dayjs(instant).add(minuteCount, 'minute').toISOString();
}

function buildRecords(
  { id: memberId, timeZone }: AttendanceMember,
  schedule: DemoSchedule,
  now: Date,
): NewRecord[] {
  const { dailyHours, status, source = 'app', hasMissingClockOut } = schedule;
  const currentClockIn = addMinutes(now, -20 * dailyHours);
  const currentDate = getLocalDate(currentClockIn, timeZone);
  const workDates = listDates(addDays(currentDate, -HISTORY_DAY_COUNT), addDays(currentDate, -1)).filter(
    (date) => getIsoWeekday(date) <= 5,
  );

  const records = workDates.map((date, index): NewRecord => {
    const variationMinutes = (index * 17) % 40;
    const clockIn = addMinutes(convertToInstant(date, '08:40', timeZone), variationMinutes);
    const clockOut = addMinutes(clockIn, dailyHours * 60 + 40 - 2 * variationMinutes);
    const isMissing = hasMissingClockOut && index === workDates.length - 2;
    return { memberId, date, source, clockIn, clockOut: isMissing ? null : clockOut, status: 'off' };
  });
  if (status === 'working' || status === 'away') {
    records.push({ memberId, date: currentDate, source, clockIn: currentClockIn, status });
  }
  return records;
}

function buildVacation(startDate: string, dayCount: number): NewVacation {
  return { startDate, endDate: addDays(startDate, dayCount - 1), kind: 'annual', part: 'full' };
}

export async function seedAttendance(
  context: ServerContext,
  { workspaceId, actors }: DemoCompany,
): Promise<void> {
  const now = context.clock.now();
  for (const [key, schedule] of Object.entries(SCHEDULE_BY_MEMBER)) {
    const actor = actors[key as DemoMemberKey];
    const member = await getAttendanceMember(context.db, actor, actor.memberId);
    await writeAttendance(context, workspaceId, [member.id], (tx) =>
      tx.insert(attendanceRecords).values(buildRecords(member, schedule, now)),
    );

    const today = getLocalDate(now, member.timeZone);
    if (schedule.status === 'vacation') await createVacation(context, actor, buildVacation(today, 5));
    if (key === DEMO_ADMIN_KEY) await createVacation(context, actor, buildVacation(addDays(today, 10), 3));
  }
}
