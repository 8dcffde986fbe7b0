import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '@/lib/i18n';
import { EmptyState } from './EmptyState';

export interface ErrorStateProps {
  error?: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="warning"
      title={t('ui.loadFailed')}
      message={error ? translateError(error) : undefined}
      action={{ label: t('common.retry'), icon: 'refresh', variant: 'secondary', onPress: () => onRetry() }}
    />
  );
}
