import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { runPicker } from '@/components/files';
import { Screen } from '@/components/layout';
import { Banner, Button } from '@/components/ui';
import { pickDocuments } from '@/lib/files/pick-files';
import { useImportMembers, usePreviewImport } from '@/lib/hooks/query/member-import';
import { translateError } from '@/lib/i18n';
import { spacing } from '@/theme';
import { ImportInstructions } from '../components/import/ImportInstructions';
import { ImportOutcome } from '../components/import/ImportOutcome';
import { ImportPreview } from '../components/import/ImportPreview';
import { SectionHeader } from '../components/SectionHeader';

export function MemberImportScreen(): ReactNode {
  const { t } = useTranslation();
  const preview = usePreviewImport();
  const memberImport = useImportMembers();

  async function chooseFile(): Promise<void> {
    // Any type is offered, because Android providers label CSV files inconsistently.
    const [file] = await runPicker(pickDocuments);
    if (!file) return;
    memberImport.reset();
    preview.mutate(file);
  }

  if (!preview.isSuccess) {
    return (
      <Screen header={<SectionHeader title={t('memberImport.title')} />} isScrollable>
        {preview.isError && (
          <Banner tone="danger" icon="alert-circle-outline" message={translateError(preview.error)} />
        )}
        {memberImport.isSuccess && <ImportOutcome result={memberImport.data} />}
        <ImportInstructions isLoading={preview.isPending} onChooseFile={chooseFile} />
      </Screen>
    );
  }

  const { data: result, variables: file } = preview;
  return (
    <Screen header={<SectionHeader title={t('memberImport.title')} subtitle={file.name} />}>
      <ImportPreview result={result} />
      <View style={styles.buttons}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          disabled={memberImport.isPending}
          onPress={preview.reset}
        />
        <Button
          label={t('memberImport.submit', { count: result.changes.length })}
          disabled={result.changes.length === 0}
          isLoading={memberImport.isPending}
          onPress={() => memberImport.mutate(file, { onSuccess: preview.reset })}
          style={styles.submitButton}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, paddingTop: 0 },
  submitButton: { flex: 1 },
});
