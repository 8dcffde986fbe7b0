import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Panes } from '@/components/layout';
import { useCurrentMember } from '@/lib/hooks/query/members';
import { useIsWide } from '@/theme';
import { OrgChartPane } from '../components/OrgChartPane';
import { ProfilePane } from '../components/ProfilePane';

export function OrgChartScreen(): ReactNode {
  const isWide = useIsWide();
  const currentMember = useCurrentMember();
  const { member: memberId = currentMember.id } = useLocalSearchParams<{ member?: string }>();

  if (!isWide) return <OrgChartPane onSelectMember={(id) => router.push(`/members/${id}`)} />;
  return (
    <Panes
      list={
        <OrgChartPane
          selectedMemberId={memberId}
          onSelectMember={(id) => router.navigate(`/org?member=${id}`)}
        />
      }
    >
      <ProfilePane key={memberId} memberId={memberId} />
    </Panes>
  );
}
