import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDepartmentTreeQuery } from '@/lib/hooks/query/departments';
import { useDirectory } from '@/lib/hooks/query/members';
import { buildOrgChart, type OrgChart } from '../org-chart';

type OrgChartQuery = { data: OrgChart | undefined; error: unknown; refetch: () => Promise<unknown> };

/** Has data once the departments and the directory have both loaded, from the server or from the device. */
export function useOrgChart(): OrgChartQuery {
  const treeQuery = useDepartmentTreeQuery();
  const directory = useDirectory();
  const { language } = useTranslation().i18n;
  const chart = useMemo(() => {
    if (!treeQuery.data || !directory.data) return undefined;
    const members = [...directory.data.values()].filter(({ status }) => status !== 'deactivated');
    return buildOrgChart(treeQuery.data, members, language);
  }, [treeQuery.data, directory.data, language]);
  return {
    data: chart,
    error: treeQuery.error ?? directory.error,
    refetch: () => Promise.all([treeQuery.refetch(), directory.refetch()]),
  };
}
