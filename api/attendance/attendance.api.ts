import { callEndpoint } from '@/api/http';
import {
  attendanceEndpoints,
  type AttendancePolicy,
  type AttendanceToday,
  type AttendanceWeek,
  type ClockAction,
  type ShiftCorrection,
  type TeamMemberWeek,
  type TeamPageQuery,
  type TeamQuery,
  type TeamWeek,
} from '@/contract/attendance';

export function recordClockAction(action: ClockAction): Promise<AttendanceToday> {
  return callEndpoint(attendanceEndpoints.recordClockAction, { body: { action } });
}

export function getToday(memberId: string): Promise<AttendanceToday> {
  return callEndpoint(attendanceEndpoints.getToday, { params: { id: memberId } });
}

export function getWeek(memberId: string, week: string): Promise<AttendanceWeek> {
  return callEndpoint(attendanceEndpoints.getWeek, { params: { id: memberId }, query: { week } });
}

export async function addShift(memberId: string, date: string, correction: ShiftCorrection): Promise<void> {
  await callEndpoint(attendanceEndpoints.addShift, {
    params: { id: memberId },
    body: { ...correction, date },
  });
}

export async function correctShift(recordId: string, correction: ShiftCorrection): Promise<void> {
  await callEndpoint(attendanceEndpoints.correctShift, { params: { id: recordId }, body: correction });
}

export async function deleteShift(recordId: string): Promise<void> {
  await callEndpoint(attendanceEndpoints.deleteShift, { params: { id: recordId } });
}

export function getTeamWeek(query: TeamPageQuery): Promise<TeamWeek> {
  return callEndpoint(attendanceEndpoints.getTeamWeek, { query });
}

export async function listMembersNearLimit(query: TeamQuery): Promise<TeamMemberWeek[]> {
  const { members } = await callEndpoint(attendanceEndpoints.listMembersNearLimit, { query });
  return members;
}

/** Returns the CSV with the byte-order mark that Excel needs, which text decoding may have removed. */
export async function exportTeamWeek(week: string): Promise<string> {
  const csv = String(await callEndpoint(attendanceEndpoints.exportTeamWeek, { query: { week } }));
  return csv.replace(/^\uFEFF?/, '\uFEFF');
}

export async function getPolicy(): Promise<AttendancePolicy> {
  const { policy } = await callEndpoint(attendanceEndpoints.getPolicy);
  return policy;
}

export async function updatePolicy(policy: AttendancePolicy): Promise<void> {
  await callEndpoint(attendanceEndpoints.updatePolicy, { body: policy });
}
