import { orderBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { TeamMemberWeek } from '@/contract/attendance';
import { useChatServices } from '@/lib/hooks/chat/useChatServices';
import { useMembersById } from '@/lib/hooks/query/members';
import { matchesQuery } from '@/lib/text/matches-query';

/** Returns the rows whose member matches `searchText`, most hours first, with statuses from `presence` events. */
export function useTeamRows(rows: TeamMemberWeek[], searchText: string): TeamMemberWeek[] {
  const membersById = useMembersById();
  const presenceByMemberId = useStore(useChatServices().presence.store, (state) => state.presenceByMemberId);

  const sortedRows = useMemo(() => {
    const matchingRows = rows.filter((row) =>
      matchesQuery(membersById.get(row.memberId)?.name ?? '', searchText),
    );
    return orderBy(matchingRows, ['workedMinutes', 'memberId'], ['desc', 'asc']);
  }, [rows, membersById, searchText]);

  return sortedRows.map((row) => {
    const status = presenceByMemberId[row.memberId]?.attendanceStatus ?? row.status;
    return status === row.status ? row : { ...row, status };
  });
}
