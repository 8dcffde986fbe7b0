import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/layout';
import { useCurrentMember } from '@/lib/hooks/useSession';
import { DeviceList } from '../components/DeviceList';

export function OwnDevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const member = useCurrentMember();

  return (
    <Screen header={<Header title={t('devices.title')} leading="back" backHref="/settings" />} isScrollable>
      <DeviceList memberId={member.id} />
    </Screen>
  );
}
