import { router, useGlobalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Panes } from '@/components/layout';
import { StackLayout } from '@/features/navigation';
import { useCurrentMember } from '@/lib/hooks/query/members';
import { useIsWide } from '@/theme';
import { OrgChartPane } from '../components/OrgChartPane';
import type { OrgParams } from '../screens/OrgChartScreen';

function ListPane(): ReactNode {
  const currentMember = useCurrentMember();
  const { member = currentMember.id, department } = useGlobalSearchParams<OrgParams>();
  return (
    <OrgChartPane
      departmentId={department}
      selectedMemberId={member}
      onSelectMember={(id) => router.push(`/org?member=${id}`)}
    />
  );
}

/** On PC each profile is an entry of the stack beside the chart, so browser Back returns to the previous one. */
export function OrgLayout(): ReactNode {
  const isWide = useIsWide();
  return (
    <Panes list={isWide && <ListPane />}>
      <StackLayout />
    </Panes>
  );
}
