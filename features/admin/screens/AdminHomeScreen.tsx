import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsWide } from '@/theme';
import { ADMIN_SECTIONS } from '../admin-sections';
import { AdminMenu } from '../components/AdminMenu';

/** On PC the layout shows the menu, so the first section opens beside it. */
export function AdminHomeScreen(): ReactNode {
  return useIsWide() ? <Redirect href={`/admin/${ADMIN_SECTIONS[0].name}`} /> : <AdminMenu />;
}
