import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { spacing } from '@/theme';

export function OfflineBanner({ hasTopMargin }: { hasTopMargin: boolean }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      tone="warning"
      message={t('common.offline')}
      style={[styles.banner, hasTopMargin && styles.topMargin]}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
  topMargin: { marginTop: spacing.md },
});
