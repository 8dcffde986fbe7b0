import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Text } from '@/components/ui';
import { useDevices } from '@/lib/hooks/query/devices';
import { sortBy } from '@/tree-shaken/es-toolkit';
import { DeviceCard } from './DeviceCard';

export function DeviceList({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const devicesQuery = useDevices(memberId);

  return (
    <QueryState
      query={devicesQuery}
      empty={{
        icon: 'phone-portrait-outline',
        title: t('devices.emptyTitle'),
        message: t('devices.emptyMessage'),
      }}
    >
      {(devices) => (
        <>
          <Text variant="small" color="mutedText">
            {t('devices.introduction')}
          </Text>
          {sortBy(devices, [({ isCurrent }) => !isCurrent]).map((device) => (
            <DeviceCard key={device.id} memberId={memberId} device={device} />
          ))}
        </>
      )}
    </QueryState>
  );
}
