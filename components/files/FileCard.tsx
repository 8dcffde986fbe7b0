import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type PressableProps, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Meter, Text, Touchable } from '@/components/ui';
import { translateError } from '@/lib/i18n';
import { radii, spacing, useTheme } from '@/theme';
import { formatFileDetails } from './file-description';
import { FileThumbnail, type FileThumbnailProps } from './FileThumbnail';

export interface FileCardProps extends Pick<PressableProps, 'onPress' | 'onLongPress'> {
  file: FileThumbnailProps['file'];
  /** From 0 to 1 during an upload. */
  progress?: number;
  error?: unknown;
  /** Buttons at the end of a card that has no `onPress`. */
  actions?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function FileCard({ file, progress, error, actions, style, ...pressProps }: FileCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: colors.bubble, borderColor: colors.divider }, style];
  const content = (
    <>
      <FileThumbnail file={file} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {file.name}
        </Text>
        {error ? (
          <Text role="alert" variant="caption" color="dangerText">
            {translateError(error)}
          </Text>
        ) : (
          <Text variant="caption" color="mutedText">
            {formatFileDetails(file)}
          </Text>
        )}
        {progress !== undefined && (
          <Meter label={t('files.uploading', { name: file.name })} ratio={progress} height={4} />
        )}
      </View>
      {actions}
    </>
  );
  if (!pressProps.onPress) return <View style={cardStyle}>{content}</View>;
  return (
    <Touchable {...pressProps} style={cardStyle}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingVertical: 10,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radii.bubble,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2, paddingHorizontal: spacing.md },
});
