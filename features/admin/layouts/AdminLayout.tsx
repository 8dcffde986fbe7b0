import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Panes, Screen } from '@/components/layout';
import { EmptyState } from '@/components/ui';
import { StackLayout } from '@/features/navigation';
import { useCurrentMember } from '@/lib/hooks/useSession';
import { useIsWide } from '@/theme';
import { AdminMenu } from '../components/AdminMenu';

export function AdminLayout(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isAdmin = useCurrentMember().role === 'admin';

  if (!isAdmin) {
    return (
      <Screen header={<Header title={t('destinations.admin')} leading="backOnPhone" backHref="/more" />}>
        <EmptyState
          icon="lock-closed-outline"
          title={t('admin.adminsOnlyTitle')}
          message={t('admin.adminsOnlyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Panes list={isWide && <AdminMenu />}>
      <StackLayout />
    </Panes>
  );
}
