import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ProfilePane } from '../components/ProfilePane';

export function ProfileScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProfilePane memberId={id} hasBackButton />;
}
