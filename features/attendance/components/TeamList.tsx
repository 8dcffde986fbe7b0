import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PanelList } from '@/components/layout/PanelList';
import { FilterChips, QueryState } from '@/components/ui';
import { formatNumber } from '@/lib/i18n';
import { spacing, useIsWide } from '@/theme';
import { useTeam } from '../hooks/useTeam';
import { TEAM_FILTERS, type TeamFilter } from '../team-filters';
import { TeamHoursHeading } from './TeamHours';
import { TeamRow } from './TeamRow';

const HEADING_INDICES = [0];

interface TeamListProps {
  weekDate: string;
  searchText: string;
  filter: TeamFilter;
  onFilterChange: (filter: TeamFilter) => void;
}

export function TeamList({ weekDate, searchText, filter, onFilterChange }: TeamListProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const teamQuery = useTeam({ week: weekDate, q: searchText.trim() }, filter);
  const filterOptions = TEAM_FILTERS.map((value) => {
    const name = t(`attendance.filter_${value}`);
    const memberCount = teamQuery.data?.countByFilter[value];
    return { value, label: memberCount === undefined ? name : `${name} ${formatNumber(memberCount)}` };
  });

  return (
    <>
      <FilterChips
        label={t('attendance.teamFilter')}
        options={filterOptions}
        value={filter}
        onChange={onFilterChange}
        style={styles.filters}
      />
      <QueryState
        query={teamQuery}
        isEmpty={({ members }) => members.length === 0}
        empty={{
          icon: 'people-outline',
          title: t('attendance.noTeamMembers'),
          message: t('attendance.noTeamMembersHint'),
        }}
      >
        {({ members, policy, loadMore }) => (
          <PanelList
            // The heading is an item, because `ListHeaderComponent` cannot be sticky.
            data={isWide ? ['heading' as const, ...members] : members}
            stickyHeaderIndices={isWide ? HEADING_INDICES : undefined}
            extraData={policy}
            keyExtractor={(item) => (item === 'heading' ? item : item.memberId)}
            renderItem={({ item }) =>
              item === 'heading' ? (
                <TeamHoursHeading weekDate={weekDate} />
              ) : (
                <TeamRow row={item} policy={policy} weekDate={weekDate} />
              )
            }
            onEndReached={loadMore}
          />
        )}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: spacing.md } });
