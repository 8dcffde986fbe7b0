import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing, useTheme } from '@/theme';

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.accentText} style={styles.indicator} />
  );
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1, padding: spacing.xl } });
