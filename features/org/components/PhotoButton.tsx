import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { runPicker } from '@/components/files';
import { IconButton, MenuButton } from '@/components/ui';
import { pickFromGallery } from '@/lib/files/pick-files';
import { useSetOwnPhoto } from '@/lib/hooks/query/members';
import { spacing, useTheme } from '@/theme';

/** Overlays the signed-in member's avatar. */
export function PhotoButton({ hasPhoto }: { hasPhoto: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const setPhoto = useSetOwnPhoto();

  async function choosePhoto(): Promise<void> {
    const [image] = await runPicker(pickFromGallery);
    if (image) setPhoto.mutate(image);
  }

  if (setPhoto.isPending) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.onAccent}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  if (!hasPhoto) {
    return (
      <IconButton
        icon="camera-outline"
        label={t('org.choosePhoto')}
        onPress={choosePhoto}
        style={styles.button}
      />
    );
  }
  return (
    <MenuButton
      icon="camera-outline"
      label={t('org.changePhoto')}
      actions={[
        { label: t('org.choosePhoto'), icon: 'image-outline', onPress: choosePhoto },
        {
          label: t('org.removePhoto'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => setPhoto.mutate(null),
        },
      ]}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: -spacing.lg, bottom: -spacing.sm },
});
