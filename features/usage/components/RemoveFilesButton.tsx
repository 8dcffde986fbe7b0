import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, confirmAction, showToast } from '@/components/ui';
import type { UsageFile } from '@/contract/usage';
import { useRemoveFiles } from '@/lib/hooks/query/usage';
import { formatFileSize } from '@/lib/i18n';
import { spacing } from '@/theme';
import { sumBy } from '@/tree-shaken/es-toolkit';

export function RemoveFilesButton({ files }: { files: UsageFile[] }): ReactNode {
  const { t } = useTranslation();
  const { mutate: removeFiles, isPending } = useRemoveFiles();
  if (files.length === 0) return null;

  async function handlePress(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('usage.removeTitle', { count: files.length }),
      message: t('usage.removeMessage'),
      confirmLabel: t('usage.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const fileIds = files.map(({ id }) => id);
    removeFiles(fileIds, { onSuccess: (count) => showToast(t('usage.removedCount', { count })) });
  }

  const size = formatFileSize(sumBy(files, (file) => file.sizeBytes));
  return (
    <Button
      label={t('usage.removeSelected', { count: files.length, size })}
      icon="trash-outline"
      variant="danger"
      isLoading={isPending}
      onPress={handlePress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginHorizontal: spacing.md, marginBottom: spacing.md } });
