import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Meter, Text } from '@/components/ui';
import { spacing } from '@/theme';
import type { LinkStatus } from '../hooks/useLinkSource';

export function LinkProgress({ isPending, progress, errorText }: LinkStatus): ReactNode {
  const { t } = useTranslation();
  if (errorText) return <Banner tone="danger" icon="alert-circle-outline" message={errorText} />;
  if (!isPending) return null;
  return (
    <View style={styles.progress}>
      <Text variant="small" color="mutedText">
        {t('emoticons.importing')}
      </Text>
      <Meter label={t('emoticons.importing')} ratio={progress} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.sm } });
