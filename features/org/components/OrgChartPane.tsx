import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { router } from 'expo-router';
import { Header, Screen } from '@/components/layout';
import { PanelList } from '@/components/layout/PanelList';
import { useMemberSearch } from '@/components/members';
import { EmptyState, QueryState, SearchField } from '@/components/ui';
import { spacing } from '@/theme';
import { useOrgChart } from '../hooks/useOrgChart';
import { MemberRow, type MemberSelection } from './MemberRow';
import { OrgTree } from './OrgTree';

function MemberMatches({ query, ...selection }: MemberSelection & { query: string }): ReactNode {
  const { t } = useTranslation();
  const members = useMemberSearch(query);
  if (members.length === 0) return <EmptyState icon="search" title={t('ui.noMatches')} />;
  return (
    <PanelList
      data={members}
      extraData={selection.selectedMemberId}
      keyExtractor={(member) => member.id}
      renderItem={({ item }) => <MemberRow {...selection} memberId={item.id} />}
    />
  );
}

interface OrgChartPaneProps extends MemberSelection {
  /** The department that the address names. */
  departmentId: string | undefined;
}

export function OrgChartPane({ departmentId, ...selection }: OrgChartPaneProps): ReactNode {
  const { t } = useTranslation();
  const chartQuery = useOrgChart();
  const [query, setQuery] = useState('');
  const [previousDepartmentId, setPreviousDepartmentId] = useState(departmentId);
  if (departmentId !== previousDepartmentId) {
    setPreviousDepartmentId(departmentId);
    // A link to a department must show the tree, which the search results would hide.
    if (departmentId) setQuery('');
  }

  /** Removes the target from the address, so that a second link to the same department works too. */
  function clearTarget(): void {
    if (departmentId) router.setParams({ department: undefined });
  }

  function handleQueryChange(text: string): void {
    setQuery(text);
    clearTarget();
  }

  return (
    <Screen header={<Header title={t('destinations.org')} leading="menu" />} hasTabBar>
      <SearchField
        label={t('org.findPeople')}
        value={query}
        onChangeText={handleQueryChange}
        style={styles.search}
      />
      <QueryState query={chartQuery}>
        {(chart) =>
          query.trim() ? (
            <MemberMatches {...selection} query={query} />
          ) : (
            <OrgTree {...selection} chart={chart} targetId={departmentId} onClearTarget={clearTarget} />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: spacing.md, marginBottom: spacing.sm } });
