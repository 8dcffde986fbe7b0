import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, confirmAction, showToast } from '@/components/ui';
import type { Integration } from '@/contract/integrations';
import { useRoom } from '@/lib/hooks/chat';
import { useRevokeIntegration, useTestIntegration } from '@/lib/hooks/query/integrations';
import { spacing } from '@/theme';

interface IntegrationActionsProps {
  integration: Integration;
  onEdit: () => void;
}

export function IntegrationActions({ integration, onEdit }: IntegrationActionsProps): ReactNode {
  const { t } = useTranslation();
  const testIntegration = useTestIntegration();
  const revokeIntegration = useRevokeIntegration();
  const isRoomMember = useRoom(integration.targetRoomId) !== undefined;

  function showTestResult({ errorCause }: Integration): void {
    if (errorCause) showToast(t(`integrations.cause_${errorCause}`), { tone: 'danger' });
    else showToast(t('integrations.testPassed'), { tone: 'success' });
  }

  async function revokeAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('integrations.disconnectTitle', { name: integration.label }),
      message: t('integrations.disconnectMessage'),
      confirmLabel: t('integrations.disconnect'),
      isDestructive: true,
    });
    if (isConfirmed) revokeIntegration.mutate(integration.id);
  }

  return (
    <View style={styles.actions}>
      {!integration.isRedacted && (
        <Button
          label={t('integrations.test')}
          variant="secondary"
          isLoading={testIntegration.isPending}
          onPress={() => testIntegration.mutate(integration.id, { onSuccess: showTestResult })}
        />
      )}
      {isRoomMember && <Button label={t('common.edit')} variant="secondary" onPress={onEdit} />}
      <Button
        label={t('integrations.disconnect')}
        variant="dangerText"
        isLoading={revokeIntegration.isPending}
        onPress={revokeAfterConfirmation}
        style={styles.disconnect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  disconnect: { marginLeft: 'auto' },
});
