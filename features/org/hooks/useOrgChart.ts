import { useMemo } from 'react';
import { useMemberSearch } from '@/components/members';
import { useDepartmentTreeQuery } from '@/lib/hooks/query/departments';
import { useDirectory } from '@/lib/hooks/query/members';
import { buildOrgChart, type OrgChart } from '../org-chart';

type OrgChartQuery = { data: OrgChart | undefined; error: unknown; refetch: () => Promise<unknown> };

/** Has data once the departments and the directory have both loaded, from the server or from the device. */
export function useOrgChart(): OrgChartQuery {
  const treeQuery = useDepartmentTreeQuery();
  const directory = useDirectory();
  const members = useMemberSearch('');
  const tree = directory.data && treeQuery.data;
  return {
    data: useMemo(() => tree && buildOrgChart(tree, members), [tree, members]),
    error: treeQuery.error ?? directory.error,
    refetch: () => Promise.all([treeQuery.refetch(), directory.refetch()]),
  };
}
