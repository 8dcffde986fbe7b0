import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { CheckboxRow, EmptyState, ListRow, SearchField } from '@/components/ui';
import { getArrowKeyProps } from '@/components/ui/desktop-props';
import type { Member } from '@/contract/members';
import { HAS_MOUSE } from '@/lib/pointer';
import { matchesQuery } from '@/lib/text/matches-query';
import { spacing, useIsWide } from '@/theme';
import { MemberAvatar } from './MemberAvatar';
import { SelectedMembers } from './SelectedMembers';
import { getSearchText, useMemberSearch } from './useMemberSearch';

export interface MemberPickerProps {
  /** Makes the rows checkboxes. `onSelect` then also reports a member who is being deselected. */
  selectedIds?: readonly string[];
  excludedIds?: readonly string[];
  /** Rows above the members, shown while the search field is empty. */
  header?: ReactElement;
  onSelect: (member: Member) => void;
}

/** A searchable, virtualised list of the workspace's members. It fills its parent. */
export function MemberPicker({ selectedIds, excludedIds, header, onSelect }: MemberPickerProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [query, setQuery] = useState('');
  const matches = useMemberSearch(query);
  const members = useMemo(() => {
    const excludedIdSet = new Set(excludedIds);
    return matches.filter(({ id }) => !excludedIdSet.has(id));
  }, [matches, excludedIds]);

  function selectFirstMatch(): void {
    // `members` follows `query` with a delay, so it can still hold the matches of a shorter text.
    const firstMatch = members.find(
      (member) => matchesQuery(getSearchText(member), query) && !selectedIds?.includes(member.id),
    );
    if (!HAS_MOUSE || !query || !firstMatch) return;
    onSelect(firstMatch);
    if (selectedIds) setQuery('');
  }

  function renderMember(member: Member): ReactElement {
    const rowProps = {
      title: member.name,
      subtitle: member.title || member.email,
      leading: <MemberAvatar memberId={member.id} size={40} hasPresence />,
      isTruncated: true,
    };
    if (!selectedIds) return <ListRow {...rowProps} onPress={() => onSelect(member)} />;
    return (
      <CheckboxRow
        {...rowProps}
        isChecked={selectedIds.includes(member.id)}
        onChange={() => onSelect(member)}
      />
    );
  }

  return (
    <View {...getArrowKeyProps('searchbox', selectedIds ? 'checkbox' : 'button')} style={styles.picker}>
      <SearchField
        label={t('rooms.searchMembers')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={selectFirstMatch}
        autoFocus={isWide}
      />
      {selectedIds && <SelectedMembers memberIds={selectedIds} onDeselect={onSelect} />}
      <FlatList
        data={members}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderMember(item)}
        initialNumToRender={15}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={query ? null : header}
        ListEmptyComponent={
          <EmptyState icon="people-outline" title={t(query ? 'ui.noMatches' : 'rooms.noMembersToPick')} />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ picker: { flex: 1, gap: spacing.sm } });
