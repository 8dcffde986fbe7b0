import { type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PanelList } from '@/components/layout/PanelList';
import { EmptyState, FilterChips } from '@/components/ui';
import type { TeamWeek } from '@/contract/attendance';
import { formatNumber } from '@/lib/i18n';
import { spacing } from '@/theme';
import { useTeamRows } from '../hooks/useTeamRows';
import { filterTeamRows, TEAM_FILTERS, type TeamFilter } from '../team-filters';
import { TeamRow } from './TeamRow';

interface TeamListProps {
  team: TeamWeek;
  weekDate: string;
  searchText: string;
  filter: TeamFilter;
  onFilterChange: (filter: TeamFilter) => void;
}

export function TeamList({
  team: { members, policy },
  weekDate,
  searchText,
  filter,
  onFilterChange,
}: TeamListProps): ReactNode {
  const { t } = useTranslation();
  const rows = useTeamRows(members, useDeferredValue(searchText));
  const filteredRows = filterTeamRows(rows, filter, policy);
  const filterOptions = TEAM_FILTERS.map((value) => ({
    value,
    label: `${t(`attendance.filter_${value}`)} ${formatNumber(filterTeamRows(rows, value, policy).length)}`,
  }));

  return (
    <>
      <FilterChips
        label={t('attendance.teamFilter')}
        options={filterOptions}
        value={filter}
        onChange={onFilterChange}
        style={styles.filters}
      />
      {filteredRows.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title={t('attendance.noTeamMembers')}
          message={t('attendance.noTeamMembersHint')}
        />
      ) : (
        <PanelList
          data={filteredRows}
          extraData={policy}
          keyExtractor={(row) => row.memberId}
          renderItem={({ item }) => <TeamRow row={item} policy={policy} weekDate={weekDate} />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: spacing.md } });
