import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, CardHeading, Panel, StatusChip, Text, type Tone } from '@/components/ui';
import type { Integration } from '@/contract/integrations';
import { useRoomTitle } from '@/lib/hooks/chat';
import { useDisplayName } from '@/lib/hooks/query/members';
import { formatDate, formatDateTime } from '@/lib/i18n';
import { spacing } from '@/theme';
import { ICON_BY_KIND } from '../kind-icons';
import { IntegrationActions } from './IntegrationActions';
import { WebhookAddress } from './WebhookAddress';

const TONE_BY_STATUS: Record<Integration['status'], Tone> = {
  connected: 'success',
  error: 'danger',
  revoked: 'neutral',
};

interface IntegrationCardProps {
  integration: Integration;
  onEdit: () => void;
}

export function IntegrationCard({ integration, onEdit }: IntegrationCardProps): ReactNode {
  const { t } = useTranslation();
  const { kind, label, status, errorCause, host, webhookUrl, lastActiveAt } = integration;
  const creatorName = useDisplayName(integration.createdBy);
  const room = useRoomTitle(integration.targetRoomId) || integration.targetRoomName;
  const isRevoked = status === 'revoked';

  return (
    <Panel role="group" aria-label={label} style={styles.card}>
      <CardHeading
        icon={ICON_BY_KIND[kind]}
        title={label}
        caption={host ?? t(`integrations.${kind}`)}
        isInactive={isRevoked}
      >
        <StatusChip label={t(`integrations.status_${status}`)} tone={TONE_BY_STATUS[status]} />
      </CardHeading>
      {errorCause && (
        <Banner tone="danger" icon="alert-circle-outline" message={t(`integrations.cause_${errorCause}`)} />
      )}
      {webhookUrl !== null && <WebhookAddress url={webhookUrl} />}
      <View>
        <Text variant="small">
          {room ? t('integrations.postsTo', { room }) : t('integrations.postsToPrivateRoom')}
        </Text>
        {lastActiveAt !== null && (
          <Text variant="caption" color="mutedText">
            {t('integrations.lastActive', { time: formatDateTime(lastActiveAt) })}
          </Text>
        )}
        <Text variant="caption" color="mutedText">
          {t('integrations.connectedBy', { name: creatorName })} · {formatDate(integration.createdAt)}
        </Text>
      </View>
      {!isRevoked && <IntegrationActions integration={integration} onEdit={onEdit} />}
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
