import type { AttendancePolicy, TeamMemberWeek } from '@/contract/attendance';
import { getLimitLevel } from '@/contract/attendance-hours';

export const TEAM_FILTERS = ['all', 'in', 'out', 'onLeave', 'nearLimit'] as const;
export type TeamFilter = (typeof TEAM_FILTERS)[number];

const PREDICATE_BY_FILTER: Record<TeamFilter, (row: TeamMemberWeek, policy: AttendancePolicy) => boolean> = {
  all: () => true,
  in: ({ status }) => status === 'working' || status === 'away',
  out: ({ status }) => status === 'off',
  onLeave: ({ status }) => status === 'vacation',
  nearLimit: ({ workedMinutes }, policy) => getLimitLevel(workedMinutes, policy) !== 'within',
};

export function filterTeamRows(
  rows: TeamMemberWeek[],
  filter: TeamFilter,
  policy: AttendancePolicy,
): TeamMemberWeek[] {
  return rows.filter((row) => PREDICATE_BY_FILTER[filter](row, policy));
}
