import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type TextInput, View } from 'react-native';
import { HAS_MOUSE } from '@/lib/pointer';
import { matchesQuery } from '@/lib/text/matches-query';
import { spacing, useIsWide } from '@/theme';
import { getArrowKeyProps } from './desktop-props';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  /** Text that the search field matches and the row does not display. */
  keywords?: string;
  leading?: ReactNode;
}

export interface SelectSheetProps<Value> {
  title: string;
  options: readonly SelectOption<Value>[];
  value?: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A sheet that picks one option and closes. A long list is virtualised and gets a search field. */
export function SelectSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onChange,
  onClose,
}: SelectSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const searchRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const matches = options.filter(({ label, description, keywords }) =>
    matchesQuery([label, description, keywords].join(' '), query),
  );

  function selectOption(option: SelectOption<Value>): void {
    onClose();
    onChange(option.value);
  }

  function selectFirstMatch(): void {
    if (HAS_MOUSE && query && matches[0]) selectOption(matches[0]);
  }

  function renderOption(option: SelectOption<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <ListRow
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        title={option.label}
        subtitle={option.description}
        leading={option.leading}
        isSelected={isSelected}
        trailing={isSelected && <Icon name="checkmark" color="accentText" />}
        onPress={() => selectOption(option)}
      />
    );
  }

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} layout="rows" onClose={onClose}>
        {options.map(renderOption)}
      </Sheet>
    );
  }
  return (
    <Sheet title={title} layout="list" onClose={onClose}>
      <View {...getArrowKeyProps('searchbox', 'radio')} style={styles.fill}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={selectFirstMatch}
          ref={searchRef}
          // On the web, a sheet below this one still traps the focus when `autoFocus` would run.
          onLayout={isWide ? () => searchRef.current?.focus() : undefined}
          style={styles.search}
        />
        <FlatList
          data={matches}
          keyExtractor={(option) => String(option.value)}
          renderItem={({ item }) => renderOption(item)}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={<EmptyState icon="search" title={t('ui.noMatches')} />}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, search: { marginBottom: spacing.sm } });
