import { useIsFocused } from '@react-navigation/native';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useRoomOptions } from '@/components/chat/useRoomOptions';
import { goBack, Header, Screen } from '@/components/layout';
import { EmptyState, FilterChips, IconButton, SearchField, useIsDesktop } from '@/components/ui';
import { getArrowKeyProps } from '@/components/ui/desktop-props';
import { SEARCH_GROUPS, SEARCH_QUERY_MAX_LENGTH, type SearchGroup } from '@/contract/search';
import { getRoomPath } from '@/lib/chat';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useShortcut } from '@/lib/shortcuts';
import { matchesQuery } from '@/lib/text/matches-query';
import { spacing } from '@/theme';
import { FilterSheet } from '../components/FilterSheet';
import { RoomResults } from '../components/RoomResults';
import { GroupResults, ResultsOverview } from '../components/ServerResults';
import { convertToFilters, type FilterValues, hasActiveFilter } from '../filter-values';
import { useFilterSummary } from '../hooks/useFilterSummary';
import { useSearchText } from '../hooks/useSearchText';

const MAX_ROOM_MATCH_COUNT = 5;
const GROUP_CHOICES = ['all', ...SEARCH_GROUPS] as const;

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isDesktop = useIsDesktop();
  const { text, setText, query } = useSearchText();
  const [group, setGroup] = useState<SearchGroup | 'all'>('all');
  const { room: roomId } = useLocalSearchParams<{ room?: string }>();
  const [filterValues, setFilterValues] = useState<FilterValues>({ roomId });
  const filterSummary = useFilterSummary(filterValues);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const hasFilters = hasActiveFilter(filterValues);
  const request = { query, filters: convertToFilters(filterValues) };
  const roomMatches = useRoomOptions({ includesArchived: true })
    .filter(({ label }) => group === 'all' && !hasFilters && matchesQuery(label, text))
    .slice(0, MAX_ROOM_MATCH_COUNT);

  useShortcut('closePane', () => goBack(), useIsFocused());

  function openFirstRoom(): void {
    if (isDesktop && roomMatches[0]) router.push(getRoomPath(roomMatches[0].value));
  }

  const filterButton = (
    <IconButton
      icon="options-outline"
      label={t('search.filters')}
      variant={hasFilters ? 'primary' : 'panel'}
      onPress={() => setIsFilterSheetOpen(true)}
    />
  );
  const canSearch = isOnline && query !== '';
  return (
    <Screen
      header={
        <Header
          title={t('common.search')}
          subtitle={filterSummary}
          leading="backOnPhone"
          actions={filterButton}
        />
      }
    >
      <View {...getArrowKeyProps('searchbox', 'link')} style={styles.fill}>
        <View style={styles.controls}>
          <SearchField
            autoFocus
            value={text}
            maxLength={SEARCH_QUERY_MAX_LENGTH}
            onChangeText={setText}
            onSubmitEditing={openFirstRoom}
          />
          <FilterChips
            label={t('search.resultType')}
            options={GROUP_CHOICES.map((value) => ({ value, label: t(`search.${value}`) }))}
            value={group}
            onChange={setGroup}
          />
        </View>
        {canSearch && group !== 'all' ? (
          <GroupResults key={group} {...request} group={group} />
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.overview}>
            <RoomResults rooms={roomMatches} />
            {canSearch ? (
              <ResultsOverview
                {...request}
                hasRoomMatches={roomMatches.length > 0}
                onSelectGroup={setGroup}
              />
            ) : (
              <EmptyState icon="search-outline" title={t(isOnline ? 'search.prompt' : 'search.offline')} />
            )}
          </ScrollView>
        )}
      </View>
      {isFilterSheetOpen && (
        <FilterSheet
          values={filterValues}
          onChange={setFilterValues}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  overview: { flexGrow: 1 },
});
