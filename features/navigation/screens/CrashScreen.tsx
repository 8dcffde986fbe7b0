import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout';
import { EmptyState } from '@/components/ui';

/** The error boundary. It reloads, because React never retries a route bundle whose download failed. */
export function CrashScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="warning-outline"
        tone="danger"
        title={t('navigation.crashTitle')}
        message={t('navigation.crashMessage')}
        action={{ label: t('navigation.reload'), onPress: () => reloadAppAsync() }}
      />
    </Screen>
  );
}
