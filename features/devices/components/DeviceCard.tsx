import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, CardHeading, confirmAction, Panel, StatusChip, Text } from '@/components/ui';
import type { Device } from '@/contract/devices';
import { useSignOutDevice } from '@/lib/hooks/query/devices';
import { formatDate, formatDateTime } from '@/lib/i18n';
import { spacing } from '@/theme';
import { compact } from '@/tree-shaken/es-toolkit';

export function DeviceCard({ memberId, device }: { memberId: string; device: Device }): ReactNode {
  const { t } = useTranslation();
  const signOutDevice = useSignOutDevice(memberId);
  const name = compact([device.browserName, device.systemName]).join(' · ') || t('devices.unknown');

  async function signOutAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('devices.signOutTitle', { name }),
      message: t('devices.signOutMessage'),
      confirmLabel: t('navigation.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) signOutDevice.mutate(device.id);
  }

  return (
    <Panel role="group" aria-label={name} style={styles.card}>
      <CardHeading icon={device.isMobile ? 'phone-portrait-outline' : 'desktop-outline'} title={name}>
        {device.isCurrent ? (
          <StatusChip label={t('devices.current')} tone="accent" />
        ) : (
          <Button
            label={t('navigation.signOut')}
            variant="dangerText"
            isLoading={signOutDevice.isPending}
            onPress={signOutAfterConfirmation}
          />
        )}
      </CardHeading>
      <View>
        <Text variant="small">{t('devices.lastActive', { time: formatDateTime(device.lastActiveAt) })}</Text>
        <Text variant="caption" color="mutedText">
          {t('devices.signedIn', { date: formatDate(device.createdAt) })}
        </Text>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
