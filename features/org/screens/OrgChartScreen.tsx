import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useCurrentMember } from '@/lib/hooks/query/members';
import { useIsWide } from '@/theme';
import { OrgChartPane } from '../components/OrgChartPane';
import { ProfilePane } from '../components/ProfilePane';

/** The ids of the profile that PC shows and of the department to scroll to. */
export type OrgParams = { member?: string; department?: string };

/** The chart on a phone. On PC the layout shows the chart, and this screen the selected profile. */
export function OrgChartScreen(): ReactNode {
  const isWide = useIsWide();
  const currentMember = useCurrentMember();
  const { member = currentMember.id, department } = useLocalSearchParams<OrgParams>();

  if (isWide) return <ProfilePane key={member} memberId={member} />;
  return <OrgChartPane departmentId={department} onSelectMember={(id) => router.push(`/members/${id}`)} />;
}
