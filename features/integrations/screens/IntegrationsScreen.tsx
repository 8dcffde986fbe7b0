import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/layout';
import { Icon, ListRow, Panel, QueryState, SectionTitle } from '@/components/ui';
import { type Integration, INTEGRATION_KINDS, type IntegrationKind } from '@/contract/integrations';
import { useIntegrations } from '@/lib/hooks/query/integrations';
import { spacing } from '@/theme';
import { IntegrationCard } from '../components/IntegrationCard';
import { IntegrationSheet } from '../components/IntegrationSheet';
import { ICON_BY_KIND } from '../kind-icons';

export function IntegrationsScreen(): ReactNode {
  const { t } = useTranslation();
  const integrationsQuery = useIntegrations();
  const [sheet, setSheet] = useState<{ kind: IntegrationKind; integration?: Integration } | null>(null);

  return (
    <Screen
      header={<Header title={t('integrations.title')} leading="backOnPhone" backHref="/admin" />}
      isScrollable
    >
      <SectionTitle>{t('integrations.connectService')}</SectionTitle>
      <Panel padding={spacing.xs}>
        {INTEGRATION_KINDS.map((kind) => (
          <ListRow
            key={kind}
            icon={ICON_BY_KIND[kind]}
            title={t(`integrations.${kind}`)}
            subtitle={t(`integrations.${kind}Description`)}
            trailing={<Icon name="add" size={20} color="accentText" />}
            onPress={() => setSheet({ kind })}
          />
        ))}
      </Panel>
      <QueryState query={integrationsQuery}>
        {(integrations) =>
          integrations.map((integration) => (
            <IntegrationCard
              key={integration.id}
              integration={integration}
              onEdit={() => setSheet({ kind: integration.kind, integration })}
            />
          ))
        }
      </QueryState>
      {sheet && <IntegrationSheet {...sheet} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
