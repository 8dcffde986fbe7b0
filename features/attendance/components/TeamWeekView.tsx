import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, SearchField } from '@/components/ui';
import { NAME_MAX_LENGTH } from '@/contract/fields';
import { spacing } from '@/theme';
import { useExportTeamWeek } from '../hooks/useExportTeamWeek';
import { useWeekParam } from '../hooks/useWeekParam';
import type { TeamFilter } from '../team-filters';
import { TeamList } from './TeamList';
import { WeekNavigator } from './WeekNavigator';

export function TeamWeekView({ todayDate }: { todayDate: string }): ReactNode {
  const { t } = useTranslation();
  const { weekDate, setWeekDate } = useWeekParam(todayDate);
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<TeamFilter>('all');
  const exportTeamWeek = useExportTeamWeek();

  return (
    <>
      <View style={styles.controls}>
        <WeekNavigator weekDate={weekDate} todayDate={todayDate} onChange={setWeekDate} />
        <View style={styles.searchRow}>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            maxLength={NAME_MAX_LENGTH}
            style={styles.search}
          />
          <Button
            label="CSV"
            aria-label={t('attendance.exportCsv')}
            icon="download-outline"
            variant="secondary"
            isLoading={exportTeamWeek.isPending}
            onPress={() => exportTeamWeek.mutate(weekDate)}
          />
        </View>
      </View>
      {/* The key keeps one week's hours from standing in for the next while it loads. */}
      <TeamList
        key={weekDate}
        weekDate={weekDate}
        searchText={searchText}
        filter={filter}
        onFilterChange={setFilter}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
});
