import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, CardHeading, confirmAction, Panel, StatusChip, Text } from '@/components/ui';
import type { ApiKey } from '@/contract/api-keys';
import { useRevokeApiKey } from '@/lib/hooks/query/api-keys';
import { useDisplayName } from '@/lib/hooks/query/members';
import { formatDate, formatDateTime } from '@/lib/i18n';
import { spacing } from '@/theme';
import { LABEL_KEY_BY_SCOPE } from '../scope-labels';

export function ApiKeyCard({ apiKey }: { apiKey: ApiKey }): ReactNode {
  const { t } = useTranslation();
  const creatorName = useDisplayName(apiKey.createdBy);
  const revokeApiKey = useRevokeApiKey();
  const isRevoked = apiKey.revokedAt !== null;

  async function revokeAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('apiKeys.revokeTitle', { name: apiKey.label }),
      message: t('apiKeys.revokeMessage'),
      confirmLabel: t('apiKeys.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) revokeApiKey.mutate(apiKey.id);
  }

  return (
    <Panel role="group" aria-label={apiKey.label} style={styles.card}>
      <CardHeading
        icon="key-outline"
        title={apiKey.label}
        caption={`••••${apiKey.secretSuffix}`}
        isInactive={isRevoked}
      >
        {isRevoked ? (
          <StatusChip label={t('apiKeys.revoked')} tone="danger" />
        ) : (
          <Button
            label={t('apiKeys.revoke')}
            variant="dangerText"
            isLoading={revokeApiKey.isPending}
            onPress={revokeAfterConfirmation}
          />
        )}
      </CardHeading>
      <View style={styles.scopes}>
        {apiKey.scopes.map((scope) => (
          <StatusChip
            key={scope}
            label={t(LABEL_KEY_BY_SCOPE[scope])}
            tone={isRevoked ? 'neutral' : 'accent'}
          />
        ))}
      </View>
      <View>
        <Text variant="small">
          {apiKey.lastUsedAt
            ? t('apiKeys.lastUsed', { time: formatDateTime(apiKey.lastUsedAt) })
            : t('apiKeys.neverUsed')}
        </Text>
        <Text variant="caption" color="mutedText">
          {t('apiKeys.createdBy', { name: creatorName })} · {formatDate(apiKey.createdAt)}
        </Text>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  scopes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
