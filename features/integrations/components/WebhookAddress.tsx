import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { copyText } from '@/components/ui/copy-text';
import { MONOSPACE_FONT_FAMILY, radii, spacing, useTheme } from '@/theme';

export function WebhookAddress({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.container}>
      <View style={[styles.box, { backgroundColor: colors.hover }]}>
        <Text selectable variant="caption" style={styles.url}>
          {url}
        </Text>
        <IconButton
          icon="copy-outline"
          label={t('integrations.copyAddress')}
          variant="plain"
          onPress={() => copyText(url)}
        />
      </View>
      <Text variant="caption" color="mutedText">
        {t('integrations.webhookHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  box: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs, borderRadius: radii.md },
  url: { flex: 1, minWidth: 0, padding: spacing.sm, fontFamily: MONOSPACE_FONT_FAMILY },
});
