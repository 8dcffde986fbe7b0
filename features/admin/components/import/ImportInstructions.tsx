import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconTile, Panel, Text } from '@/components/ui';
import { saveTextFile } from '@/lib/files';
import { spacing } from '@/theme';

/** The byte-order mark makes Excel open and save the file as UTF-8. An example row would get imported. */
const TEMPLATE = '\uFEFFemail,name,title,department,phone,time zone\r\n';

interface ImportInstructionsProps {
  isLoading: boolean;
  onChooseFile: () => void;
}

export function ImportInstructions({ isLoading, onChooseFile }: ImportInstructionsProps): ReactNode {
  const { t } = useTranslation();
  const saveTemplate = useMutation({ mutationFn: () => saveTextFile('members.csv', 'text/csv', TEMPLATE) });
  return (
    <Panel padding={spacing.xl} style={styles.panel}>
      <IconTile icon="cloud-upload-outline" size={56} />
      <Text>{t('memberImport.introduction')}</Text>
      <Text variant="small" color="mutedText">
        {t('memberImport.columns')}
      </Text>
      <Button
        label={t('memberImport.chooseFile')}
        icon="document-outline"
        isLoading={isLoading}
        onPress={onChooseFile}
      />
      <Button
        label={t('memberImport.downloadTemplate')}
        icon="download-outline"
        variant="secondary"
        onPress={() => saveTemplate.mutate()}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.md } });
