import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PanelList } from '@/components/layout/PanelList';
import { Banner, FilterChips, ListRow, Text } from '@/components/ui';
import type { ImportResult } from '@/contract/member-import';
import { formatNumber } from '@/lib/i18n';
import { spacing } from '@/theme';
import { groupPreviewRows, PREVIEW_GROUPS } from '../../import-text';

function ImportNotices({ result }: { result: ImportResult }): ReactNode {
  const { t } = useTranslation();
  const { created, unchanged, changes, errors, ignoredColumns } = result;
  return (
    <>
      {changes.length === 0 && <Banner message={t('memberImport.noChanges')} />}
      {created > 0 && <Banner icon="mail-outline" message={t('memberImport.invitationNotice')} />}
      {errors.length > 0 && (
        <Banner tone="warning" icon="warning-outline" message={t('memberImport.errorsSkipped')} />
      )}
      {ignoredColumns.length > 0 && (
        <Banner
          tone="neutral"
          message={t('memberImport.ignoredColumns', { columns: ignoredColumns.join(', ') })}
        />
      )}
      {unchanged > 0 && (
        <Text variant="small" color="mutedText">
          {t('memberImport.unchanged')}: {formatNumber(unchanged)}
        </Text>
      )}
    </>
  );
}

export function ImportPreview({ result }: { result: ImportResult }): ReactNode {
  const { t } = useTranslation();
  const rowsByGroup = useMemo(() => groupPreviewRows(result), [result]);
  const groups = PREVIEW_GROUPS.filter((group) => rowsByGroup[group].length > 0);
  const [selectedGroup, setSelectedGroup] = useState(groups[0] ?? 'created');
  const options = groups.map((value) => ({
    value,
    label: `${t(`memberImport.${value}`)} ${formatNumber(rowsByGroup[value].length)}`,
  }));

  return (
    <PanelList
      data={rowsByGroup[selectedGroup]}
      keyExtractor={(_row, index) => `${selectedGroup}:${index}`}
      renderItem={({ item }) => <ListRow {...item} />}
      ListHeaderComponent={
        <View style={styles.summary}>
          <ImportNotices result={result} />
          <FilterChips
            label={t('memberImport.title')}
            options={options}
            value={selectedGroup}
            onChange={setSelectedGroup}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.sm, padding: spacing.sm } });
