import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { spacing } from '@/theme';

interface PageControlsProps {
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
}

export function PageControls({ pageIndex, pageCount, onChange }: PageControlsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={t('calls.previousPage')}
        variant="plain"
        disabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <Text variant="small" color="mutedText">{`${pageIndex + 1} / ${pageCount}`}</Text>
      <IconButton
        icon="chevron-forward"
        label={t('calls.nextPage')}
        variant="plain"
        disabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
