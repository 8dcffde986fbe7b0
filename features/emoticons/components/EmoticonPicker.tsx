import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Divider, IconButton, Touchable } from '@/components/ui';
import { useEmoticonLinks } from '@/lib/hooks/query/emoticons';
import { radii, spacing, useIsWide } from '@/theme';
import { STARTER_REFS } from '../starter-pack';
import { Emoticon } from './Emoticon';
import { PackTabs } from './PackTabs';

/** Outlives the picker, so that it reopens on the pack that was last used. */
const useSelectionStore = create<{ packId?: string }>(() => ({}));

interface EmoticonPickerProps {
  onSelect: (emoticonRef: string) => void;
  onClose: () => void;
}

/** The content of a sheet with the `list` layout. */
export function EmoticonPicker({ onSelect, onClose }: EmoticonPickerProps): ReactNode {
  const { t } = useTranslation();
  const { data: links = [] } = useEmoticonLinks();
  const selectedPackId = useSelectionStore((state) => state.packId);
  const columnCount = useIsWide() ? 4 : 3;

  const starterPack = { packId: 'starter', name: t('emoticons.starterPack'), itemRefs: STARTER_REFS };
  const linkedPacks = links.filter(({ status }) => status === 'linked').flatMap(({ packs }) => packs);
  const pack = linkedPacks.find(({ packId }) => packId === selectedPackId) ?? starterPack;

  function handleSelect(emoticonRef: string): void {
    onClose();
    onSelect(emoticonRef);
  }

  function openSettings(): void {
    onClose();
    router.push('/settings/emoticons');
  }

  return (
    <>
      <View style={styles.toolbar}>
        <PackTabs
          packs={[starterPack, ...linkedPacks]}
          selectedPackId={pack.packId}
          onSelect={(packId) => useSelectionStore.setState({ packId })}
        />
        <IconButton icon="add" label={t('emoticons.addPacks')} onPress={openSettings} />
      </View>
      <Divider />
      <FlatList
        // FlatList cannot change `numColumns` while mounted.
        key={`${pack.packId}:${columnCount}`}
        data={pack.itemRefs}
        numColumns={columnCount}
        keyExtractor={(emoticonRef) => emoticonRef}
        windowSize={5}
        renderItem={({ item, index }) => (
          <Touchable
            aria-label={pack === starterPack ? undefined : `${pack.name} ${index + 1}`}
            onPress={() => handleSelect(item)}
            style={[styles.cell, { width: `${100 / columnCount}%` }]}
          >
            <Emoticon emoticonRef={item} size="100%" />
          </Touchable>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
  cell: { padding: spacing.sm, borderRadius: radii.bubble },
});
