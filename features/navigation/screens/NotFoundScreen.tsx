import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout';
import { EmptyState } from '@/components/ui';
import { HOME_PATH } from '../destinations';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title={t('navigation.notFoundTitle')}
        message={t('navigation.notFoundMessage')}
        action={{ label: t('navigation.goHome'), onPress: () => router.dismissTo(HOME_PATH) }}
      />
    </Screen>
  );
}
