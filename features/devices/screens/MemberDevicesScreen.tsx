import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/layout';
import { useDisplayName } from '@/lib/hooks/query/members';
import { DeviceList } from '../components/DeviceList';

export function MemberDevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const memberName = useDisplayName(memberId);

  return (
    <Screen
      header={
        <Header title={t('devices.title')} subtitle={memberName} leading="back" backHref="/admin/members" />
      }
      isScrollable
    >
      <DeviceList memberId={memberId} />
    </Screen>
  );
}
