import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Button, Sheet, Text } from '@/components/ui';
import { copyText } from '@/components/ui/copy-text';
import { useSession } from '@/lib/hooks/useSession';
import { MONOSPACE_FONT_FAMILY, radii, spacing, useTheme } from '@/theme';

export function SecretSheet({ secret, onClose }: { secret: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const serverUrl = useSession((state) => state.serverUrl);

  return (
    <Sheet
      title={t('apiKeys.secretTitle')}
      footer={<Button label={t('common.done')} variant="secondary" onPress={onClose} />}
      onClose={onClose}
    >
      <Banner tone="warning" icon="eye-off-outline" message={t('apiKeys.secretWarning')} />
      <Text selectable variant="small" style={[styles.secret, { backgroundColor: colors.hover }]}>
        {secret}
      </Text>
      <Text selectable variant="caption" color="mutedText">
        {t('apiKeys.secretUsage', { url: `${serverUrl}/api/v1` })}
      </Text>
      <Button label={t('common.copy')} icon="copy-outline" onPress={() => copyText(secret)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  secret: { padding: spacing.md, borderRadius: radii.md, fontFamily: MONOSPACE_FONT_FAMILY },
});
