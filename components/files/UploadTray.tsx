import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui';
import type { TrayItem, Uploads } from '@/lib/files';
import { spacing } from '@/theme';
import { FileCard } from './FileCard';

export interface UploadTrayProps
  extends Pick<Uploads, 'items' | 'removeItem'>, Partial<Pick<Uploads, 'retryItem'>> {
  /** One scrolling row, for a composer. The default is a column, for a form. */
  isHorizontal?: boolean;
}

export function UploadTray({
  items,
  removeItem,
  retryItem,
  isHorizontal = false,
}: UploadTrayProps): ReactNode {
  const { t } = useTranslation();
  if (items.length === 0) return null;

  function renderItem(item: TrayItem): ReactNode {
    const { key, file, progress, error } = item;
    const { name } = file;
    const removeLabel = t(progress === undefined ? 'files.removeAttachment' : 'files.cancelUpload', { name });
    const actions = (
      <>
        {Boolean(error) && retryItem && (
          <IconButton
            icon="refresh"
            variant="plain"
            label={t('files.retryUpload', { name })}
            onPress={() => retryItem(item)}
          />
        )}
        <IconButton icon="close" variant="plain" label={removeLabel} onPress={() => removeItem(item)} />
      </>
    );
    return (
      <FileCard
        key={key}
        file={file}
        progress={progress}
        error={error}
        actions={actions}
        style={isHorizontal && styles.rowCard}
      />
    );
  }

  if (!isHorizontal) return <View style={styles.column}>{items.map(renderItem)}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {items.map(renderItem)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: spacing.sm, paddingBottom: spacing.sm },
  rowCard: { maxWidth: 260 },
});
