import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { listShortcutKeys } from '@/lib/shortcuts';
import { radii, sizes, spacing, useTheme } from '@/theme';

function openSearch(): void {
  router.navigate('/search');
}

export function SidebarSearch({ hasLabel }: { hasLabel: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      role="link"
      aria-label={t('common.search')}
      onPress={openSearch}
      style={[styles.field, { borderColor: colors.edge }]}
    >
      <Icon name="search" size={18} color="mutedText" />
      {hasLabel && (
        <>
          <Text color="mutedText" style={styles.label}>
            {t('common.search')}
          </Text>
          <Text variant="caption" color="mutedText">
            {listShortcutKeys('search').join(' ')}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: { flex: 1 },
});
