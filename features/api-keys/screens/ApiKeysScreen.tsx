import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/layout';
import { Button, IconButton, QueryState } from '@/components/ui';
import { openApiDocumentEndpoint } from '@/contract/open-api';
import { useApiKeys } from '@/lib/hooks/query/api-keys';
import { useSession } from '@/lib/hooks/useSession';
import { openWebPage } from '@/lib/open-web-page';
import { ApiKeyCard } from '../components/ApiKeyCard';
import { NewApiKeySheet } from '../components/NewApiKeySheet';
import { SecretSheet } from '../components/SecretSheet';

export function ApiKeysScreen(): ReactNode {
  const { t } = useTranslation();
  const apiKeysQuery = useApiKeys();
  const serverUrl = useSession((state) => state.serverUrl);
  const openReference = useMutation({
    mutationFn: () => openWebPage(`${serverUrl}${openApiDocumentEndpoint.path}`),
  });
  const [isCreating, setIsCreating] = useState(false);
  const [secret, setSecret] = useState<string | null>(null);
  const createButton = { label: t('apiKeys.create'), onPress: () => setIsCreating(true) };

  function handleCreated(newSecret: string): void {
    setIsCreating(false);
    setSecret(newSecret);
  }

  return (
    <Screen
      header={
        <Header
          title={t('apiKeys.title')}
          leading="backOnPhone"
          backHref="/admin"
          actions={<IconButton icon="add" {...createButton} />}
        />
      }
      isScrollable
    >
      <QueryState
        query={apiKeysQuery}
        empty={{
          icon: 'key-outline',
          title: t('apiKeys.empty'),
          message: t('apiKeys.introduction'),
          action: createButton,
        }}
      >
        {(apiKeys) => apiKeys.map((apiKey) => <ApiKeyCard key={apiKey.id} apiKey={apiKey} />)}
      </QueryState>
      <Button
        label={t('apiKeys.reference')}
        icon="open-outline"
        variant="text"
        onPress={() => openReference.mutate()}
      />
      {isCreating && <NewApiKeySheet onCreated={handleCreated} onClose={() => setIsCreating(false)} />}
      {secret !== null && <SecretSheet secret={secret} onClose={() => setSecret(null)} />}
    </Screen>
  );
}
