import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type PressableProps, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import type { FileSummary } from '@/contract/files';
import { radii, spacing, useIsWide, useTheme } from '@/theme';
import { clamp } from '@/tree-shaken/es-toolkit';
import { FileCard } from './FileCard';
import { FileImage } from './FileImage';
import { openFile } from './viewer/open-file';

const MIN_IMAGE_SIDE = 72;
const MAX_IMAGE_SIDE = { phone: 220, wide: 320 };
/** Previews are still images, so a GIF up to this size is shown as itself. */
const MAX_INLINE_GIF_BYTES = 5 * 1024 ** 2;

export interface FileAttachmentProps extends Pick<PressableProps, 'onLongPress'> {
  /** `null` shows "File removed". */
  file: FileSummary | null;
  /** The files that the viewer steps through. */
  gallery?: FileSummary[];
}

/** Known before the image loads, so that a list does not shift. */
function getImageSize({ width, height }: FileSummary, maxSide: number): ViewStyle {
  const scale = Math.min(1, maxSide / Math.max(width ?? maxSide, height ?? maxSide));
  const scaleSide = (side: number | null): number =>
    clamp((side ?? maxSide) * scale, MIN_IMAGE_SIDE, maxSide);
  return { width: scaleSide(width), aspectRatio: scaleSide(width) / scaleSide(height) };
}

/** A file as a message or post shows it: a thumbnail for an image, and a card for anything else. */
export function FileAttachment({ file, gallery, onLongPress }: FileAttachmentProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const maxSide = MAX_IMAGE_SIDE[useIsWide() ? 'wide' : 'phone'];

  if (!file) {
    return (
      <View style={[styles.removed, { borderColor: colors.edge }]}>
        <Icon name="trash-outline" size={16} color="mutedText" />
        <Text color="mutedText">{t('files.removed')}</Text>
      </View>
    );
  }

  const pressProps = { onPress: () => openFile(file, gallery), onLongPress };
  if (!file.hasPreview) return <FileCard file={file} {...pressProps} />;
  return (
    <Touchable
      {...pressProps}
      aria-label={file.name}
      style={[
        styles.frame,
        getImageSize(file, maxSide),
        { backgroundColor: colors.bubble, borderColor: colors.divider },
      ]}
    >
      <FileImage
        fileId={file.id}
        variant={file.mime === 'image/gif' && file.sizeBytes <= MAX_INLINE_GIF_BYTES ? 'original' : 'preview'}
        accessibilityLabel=""
        fallback={<Icon name="image-outline" size={28} color="mutedText" />}
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.bubble,
    overflow: 'hidden',
  },
  removed: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.bubble,
  },
});
