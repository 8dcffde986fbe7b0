import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button, EmptyState, QueryState } from '@/components/ui';
import { SEARCH_GROUPS, type SearchFilters, type SearchGroup, type SearchResults } from '@/contract/search';
import { useSearchResults } from '@/lib/hooks/query/search';
import { spacing } from '@/theme';
import { listResultItems } from '../result-items';
import { ResultItemRow } from './ResultItemRow';
import { ResultSection } from './ResultSection';

const OVERVIEW_ITEM_COUNT = 5;

interface ResultsProps {
  query: string;
  filters: SearchFilters;
}

function NoResults(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon="search-outline" title={t('search.noResults')} message={t('search.noResultsHint')} />
  );
}

export interface ResultsOverviewProps extends ResultsProps {
  /** Suppresses the empty state, since the screen already shows a match. */
  hasRoomMatches: boolean;
  onSelectGroup: (group: SearchGroup) => void;
}

/** The first results of every group. */
export function ResultsOverview({
  query,
  filters,
  hasRoomMatches,
  onSelectGroup,
}: ResultsOverviewProps): ReactNode {
  const { t } = useTranslation();
  const results = useSearchResults({ q: query, ...filters });

  function renderSections(pages: SearchResults[]): ReactNode {
    const sections = SEARCH_GROUPS.map((group) => ({ group, items: listResultItems(pages, group) })).filter(
      ({ items }) => items.length > 0,
    );
    if (sections.length === 0 && !hasRoomMatches) return <NoResults />;
    return sections.map(({ group, items }) => (
      <ResultSection key={group} title={t(`search.${group}`)}>
        {items.slice(0, OVERVIEW_ITEM_COUNT).map((item) => (
          <ResultItemRow key={item.id} item={item} />
        ))}
        {items.length > OVERVIEW_ITEM_COUNT && (
          <Button variant="text" label={t('search.showAll')} onPress={() => onSelectGroup(group)} />
        )}
      </ResultSection>
    ));
  }

  return <QueryState query={results}>{renderSections}</QueryState>;
}

export interface GroupResultsProps extends ResultsProps {
  group: SearchGroup;
}

/** Every result of one group, paged as the list scrolls. */
export function GroupResults({ query, filters, group }: GroupResultsProps): ReactNode {
  const results = useSearchResults({ q: query, group, ...filters });
  return (
    <QueryState query={results}>
      {(pages) => (
        <FlatList
          data={listResultItems(pages, group)}
          renderItem={({ item }) => <ResultItemRow item={item} />}
          ListEmptyComponent={NoResults}
          onEndReached={results.loadMore}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, padding: spacing.sm } });
