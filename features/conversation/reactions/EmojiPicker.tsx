import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { EmptyState, IconButton, QueryState, SearchField } from '@/components/ui';
import { useBundle } from '@/components/ui/useBundle';
import { getLanguage } from '@/lib/i18n';
import { HAS_MOUSE } from '@/lib/pointer';
import { spacing } from '@/theme';
import {
  applySkinTone,
  EMOJI_CATEGORIES,
  type EmojiEntry,
  loadEmojiEntries,
  searchEmojiEntries,
  SKIN_TONES,
} from './emoji-data';
import { EmojiButton } from './EmojiButton';

const COLUMN_COUNT = 7;

/** Outlives the picker, so that it reopens with the skin tone that was last chosen. */
const useSkinToneStore = create(() => ({ skinTone: '' }));

/** The content of a sheet with the `list` layout. */
export function EmojiPicker({ onSelect }: { onSelect: (emoji: string) => void }): ReactNode {
  const { t } = useTranslation();
  const language = getLanguage();
  const entriesQuery = useBundle(`emoji-${language}`, () => loadEmojiEntries(language));
  const [searchText, setSearchText] = useState('');
  const [selectedGroup, setSelectedGroup] = useState(0);
  const { skinTone } = useSkinToneStore();
  const query = useDeferredValue(searchText.trim());

  function listEntries(entries: EmojiEntry[]): EmojiEntry[] {
    return query
      ? searchEmojiEntries(entries, query)
      : entries.filter(({ group }) => group === selectedGroup);
  }

  function selectFirstMatch(): void {
    const text = searchText.trim();
    const [firstMatch] = searchEmojiEntries(entriesQuery.data ?? [], text);
    if (HAS_MOUSE && text && firstMatch) onSelect(applySkinTone(firstMatch, skinTone));
  }

  return (
    <>
      <SearchField
        label={t('conversation.searchEmoji')}
        value={searchText}
        onChangeText={setSearchText}
        onSubmitEditing={selectFirstMatch}
        autoFocus={HAS_MOUSE}
      />
      {!query && (
        <ScrollView
          role="tablist"
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.categories}
        >
          {EMOJI_CATEGORIES.map(({ group, icon, labelKey }) => (
            <IconButton
              key={group}
              role="tab"
              aria-selected={group === selectedGroup}
              icon={icon}
              label={t(`conversation.${labelKey}`)}
              variant={group === selectedGroup ? 'primary' : 'plain'}
              onPress={() => setSelectedGroup(group)}
            />
          ))}
        </ScrollView>
      )}
      <QueryState query={entriesQuery}>
        {(entries) => (
          <FlatList
            key={selectedGroup}
            data={listEntries(entries)}
            numColumns={COLUMN_COUNT}
            keyExtractor={(entry) => entry.emoji}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.grid}
            ListEmptyComponent={<EmptyState icon="search" title={t('ui.noMatches')} />}
            renderItem={({ item }) => {
              const emoji = applySkinTone(item, skinTone);
              return (
                <EmojiButton
                  emoji={emoji}
                  label={item.label}
                  onPress={() => onSelect(emoji)}
                  style={styles.cell}
                />
              );
            }}
          />
        )}
      </QueryState>
      <View style={styles.skinTones}>
        {SKIN_TONES.map((tone, index) => (
          <EmojiButton
            key={tone}
            emoji={`✋${tone}`}
            label={t('conversation.skinTone', { number: index + 1 })}
            isSelected={tone === skinTone}
            onPress={() => useSkinToneStore.setState({ skinTone: tone })}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  categories: {
    flexGrow: 0,
    flexShrink: 0,
    marginTop: spacing.sm,
  },
  grid: { paddingTop: spacing.xs },
  cell: { width: `${100 / COLUMN_COUNT}%` },
  skinTones: { flexDirection: 'row', justifyContent: 'center', paddingTop: spacing.sm },
});
