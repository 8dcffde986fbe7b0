import { orderBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { TeamMemberWeek } from '@/contract/attendance';
import { useChatServices } from '@/lib/hooks/chat/useChatServices';
import { useMembersById } from '@/lib/hooks/query/members';
import { createTextSearch } from '@/lib/text/matches-query';

/** Returns the rows whose member matches `searchText`, most hours first, with statuses from `presence` events. */
export function useTeamRows(rows: TeamMemberWeek[], searchText: string): TeamMemberWeek[] {
  const membersById = useMembersById();
  const presenceByMemberId = useStore(useChatServices().presence.store, (state) => state.presenceByMemberId);

  const searchRows = useMemo(() => {
    const sortedRows = orderBy(rows, ['workedMinutes', 'memberId'], ['desc', 'asc']);
    return createTextSearch(sortedRows, (row) => membersById.get(row.memberId)?.name ?? '');
  }, [rows, membersById]);
  const matchingRows = useMemo(() => searchRows(searchText), [searchRows, searchText]);

  return matchingRows.map((row) => {
    const status = presenceByMemberId[row.memberId]?.attendanceStatus ?? row.status;
    return status === row.status ? row : { ...row, status };
  });
}
