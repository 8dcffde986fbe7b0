import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button, Meter, showToast } from '@/components/ui';
import type { FileSummary } from '@/contract/files';
import { downloadFile, shareFile } from '@/services/files/export-file';
import { spacing } from '@/theme';
import { useFileExport } from './useFileExport';

export function ViewerActions({ file }: { file: FileSummary }): ReactNode {
  const { t } = useTranslation();
  const { progress, runExport, cancelExport } = useFileExport(file);

  async function handleDownload(): Promise<void> {
    const isFinished = await runExport(downloadFile);
    // A browser reports its own downloads.
    if (isFinished && Platform.OS !== 'web') showToast(t('common.saved'));
  }

  function handleShare(): void {
    if (shareFile) void runExport(shareFile);
  }

  if (progress !== null) {
    return (
      <View style={styles.row}>
        <View style={styles.meter}>
          <Meter label={t('files.download')} ratio={progress} />
        </View>
        <Button label={t('common.cancel')} variant="secondary" onPress={cancelExport} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {shareFile && (
        <Button label={t('files.share')} icon="share-outline" variant="secondary" onPress={handleShare} />
      )}
      <Button label={t('files.download')} icon="download-outline" onPress={handleDownload} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  meter: { flex: 1, maxWidth: 320 },
});
