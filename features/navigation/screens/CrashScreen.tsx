import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout';
import { EmptyState } from '@/components/ui';

/** The error boundary. It reloads, which also discards the state in memory that caused the error. */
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
