import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/ui';
import type { EmoticonPack } from '@/contract/emoticons';
import { radii, spacing, useTheme } from '@/theme';
import { Emoticon } from './Emoticon';

export interface PackTabsProps {
  packs: EmoticonPack[];
  selectedPackId: string;
  onSelect: (packId: string) => void;
}

export function PackTabs({ packs, selectedPackId, onSelect }: PackTabsProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ScrollView horizontal>
      <View role="tablist" style={styles.tabs}>
        {packs.map(({ packId, name, itemRefs }) => (
          <Touchable
            key={packId}
            role="tab"
            aria-label={name}
            aria-selected={packId === selectedPackId}
            onPress={() => onSelect(packId)}
            style={[styles.tab, packId === selectedPackId && { backgroundColor: colors.selection }]}
          >
            <Emoticon emoticonRef={itemRefs[0]} size={36} />
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: spacing.xs },
  tab: { padding: 6, borderRadius: radii.md },
});
