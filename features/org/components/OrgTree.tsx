import type { LegendListRef } from '@legendapp/list/react-native';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { PanelList } from '@/components/layout/PanelList';
import { ListRow } from '@/components/ui';
import { useWorkspace } from '@/lib/hooks/query/workspace';
import { formatNumber } from '@/lib/i18n';
import { useExpandedDepartments } from '../hooks/useExpandedDepartments';
import { getMemberCount, listOrgRows, type OrgChart, type OrgRow } from '../org-chart';
import { DepartmentRow } from './DepartmentRow';
import { MemberRow, type MemberSelection } from './MemberRow';

interface OrgTreeProps extends MemberSelection {
  chart: OrgChart;
  /** The department to expand, highlight and scroll to. */
  targetId: string | undefined;
  onClearTarget: () => void;
}

export function OrgTree({ chart, targetId, onClearTarget, ...selection }: OrgTreeProps): ReactNode {
  const workspaceName = useWorkspace().data?.name ?? '';
  const listRef = useRef<LegendListRef>(null);
  const scrolledTargetIdRef = useRef<string>(undefined);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const { expandedIds, toggleDepartment } = useExpandedDepartments(chart.tree, targetId);
  const rows = useMemo(() => listOrgRows(chart, expandedIds), [chart, expandedIds]);

  useEffect(() => {
    if (!isListLoaded || scrolledTargetIdRef.current === targetId) return;
    scrolledTargetIdRef.current = targetId;
    const index = rows.findIndex((row) => row.key === targetId);
    if (index >= 0) void listRef.current?.scrollToIndex({ index, viewPosition: 0.2, animated: false });
  }, [isListLoaded, rows, targetId]);

  function handleDepartmentPress(departmentId: string): void {
    toggleDepartment(departmentId);
    onClearTarget();
  }

  function renderRow(row: OrgRow): ReactNode {
    if (row.type === 'member') {
      return <MemberRow {...selection} memberId={row.memberId} depth={row.depth} isHead={row.isHead} />;
    }
    const { id } = row.department;
    return (
      <DepartmentRow row={row} isHighlighted={id === targetId} onPress={() => handleDepartmentPress(id)} />
    );
  }

  return (
    <PanelList
      ref={listRef}
      data={rows}
      extraData={`${targetId} ${selection.selectedMemberId}`}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => renderRow(item)}
      onLoad={() => setIsListLoaded(true)}
      ListHeaderComponent={
        <ListRow
          icon="business-outline"
          title={workspaceName}
          value={formatNumber(getMemberCount(chart, null))}
        />
      }
    />
  );
}
