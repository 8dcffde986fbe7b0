import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function SheetHeader({ title, onClose }: { title: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Text role="heading" aria-level={2} variant="heading" numberOfLines={3} style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" label={t('common.close')} variant="plain" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
    paddingVertical: 2,
  },
  title: { flex: 1, minWidth: 0, marginVertical: spacing.sm },
});
