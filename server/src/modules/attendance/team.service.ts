import { and, count, eq, gte, inArray, isNotNull, sql } from 'drizzle-orm';
import { mapValues, omit, orderBy, sumBy } from 'es-toolkit';
import {
  type AttendanceStatus,
  STATUSES_BY_FILTER,
  TEAM_PAGE_SIZE,
  type TeamMemberWeek,
  type TeamPageQuery,
  type TeamWeek,
} from '@/contract/attendance';
import { getLimitLevel, getNearLimitMinutes } from '@/contract/attendance-hours';
import { splitPage } from '../../db/pages';
import { members } from '../members/members.tables';
import { attendanceRecords, liveStatuses } from './attendance.tables';
import { addWeekTotals, type TeamScope } from './team-report.service';
import { matchRecordDates } from './timesheets.service';

/** `LIVE_STATUS` requires a left join of `liveStatuses` to `members` on this condition. */
const IS_MEMBER_STATUS = eq(liveStatuses.memberId, members.id);
const LIVE_STATUS = sql<AttendanceStatus>`coalesce(${liveStatuses.status}, 'off')`;
const SORT_NAME = sql`lower(${members.name})`;

type MemberStatus = Pick<TeamMemberWeek, 'memberId' | 'status'>;

async function buildMemberWeeks(scope: TeamScope, teamMembers: MemberStatus[]): Promise<TeamMemberWeek[]> {
  const rows = await addWeekTotals(scope, teamMembers);
  return rows.map((row) => omit(row, ['timeZone', 'vacationDays']));
}

async function countByFilter({ db, isTeamMember }: TeamScope): Promise<TeamWeek['countByFilter']> {
  const rows = await db
    .select({ status: LIVE_STATUS, memberCount: count() })
    .from(members)
    .leftJoin(liveStatuses, IS_MEMBER_STATUS)
    .where(isTeamMember)
    .groupBy(liveStatuses.status);
  return mapValues(STATUSES_BY_FILTER, (statuses) =>
    sumBy(rows, ({ status, memberCount }) => (statuses.includes(status) ? memberCount : 0)),
  );
}

async function readPage(
  scope: TeamScope,
  { filter, after }: TeamPageQuery,
): Promise<Pick<TeamWeek, 'members' | 'nextCursor'>> {
  const isAfterCursor = sql`(${SORT_NAME}, ${members.id}) > (
    select ${SORT_NAME}, ${members.id} from ${members}
    where ${members.workspaceId} = ${scope.workspaceId} and ${members.id} = ${after})`;
  const rows = await scope.db
    .select({ memberId: members.id, status: LIVE_STATUS })
    .from(members)
    .leftJoin(liveStatuses, IS_MEMBER_STATUS)
    .where(
      and(
        scope.isTeamMember,
        inArray(LIVE_STATUS, STATUSES_BY_FILTER[filter]).if(filter !== 'all'),
        isAfterCursor.if(after),
      ),
    )
    .orderBy(SORT_NAME, members.id)
    .limit(TEAM_PAGE_SIZE + 1);
  const { page, nextCursor } = splitPage(rows, TEAM_PAGE_SIZE, ({ memberId }) => memberId);
  return { members: await buildMemberWeeks(scope, page), nextCursor };
}

/** One page of the team, by name. */
export async function getTeamWeek(scope: TeamScope, query: TeamPageQuery): Promise<TeamWeek> {
  const [page, counts] = await Promise.all([readPage(scope, query), countByFilter(scope)]);
  return { ...page, countByFilter: counts, policy: scope.policy };
}

/**
 * Selects by an upper bound of `calculateWorkedMinutes`, so that most timesheets are never loaded. The bound
 * includes overlapping, overridden and forgotten shifts, and a minute per shift for the rounding.
 */
function listLimitCandidates({ db, isTeamMember, range, policy, now }: TeamScope): Promise<MemberStatus[]> {
  const { memberId, date, clockIn, clockOut } = attendanceRecords;
  const shiftDuration = sql`greatest(coalesce(${clockOut}, ${now}), ${clockIn}) - ${clockIn} + interval '1 minute'`;
  const dayDuration = sql`greatest(sum(${shiftDuration}) - ${policy.dailyBreakMinutes} * interval '1 minute', interval '0')`;
  const days = db
    .select({ memberId, duration: dayDuration.as('duration') })
    .from(attendanceRecords)
    .innerJoin(members, eq(members.id, memberId))
    .where(and(isTeamMember, matchRecordDates(range), isNotNull(clockIn)))
    .groupBy(memberId, date)
    .as('days');
  const candidateIds = db
    .select({ memberId: days.memberId })
    .from(days)
    .groupBy(days.memberId)
    .having(gte(sql`sum(${days.duration})`, sql`${getNearLimitMinutes(policy)} * interval '1 minute'`));
  return db
    .select({ memberId: members.id, status: LIVE_STATUS })
    .from(members)
    .leftJoin(liveStatuses, IS_MEMBER_STATUS)
    .where(inArray(members.id, candidateIds));
}

/** The members who are near or over the weekly limit, most hours first. */
export async function listMembersNearLimit(scope: TeamScope): Promise<TeamMemberWeek[]> {
  const candidates = await buildMemberWeeks(scope, await listLimitCandidates(scope));
  return orderBy(
    candidates.filter(({ workedMinutes }) => getLimitLevel(workedMinutes, scope.policy) !== 'within'),
    ['workedMinutes', 'memberId'],
    ['desc', 'asc'],
  );
}
