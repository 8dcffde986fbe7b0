import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { Panel } from '@/components/ui';
import { KEYBOARD_TAP_PROPS } from '@/components/ui/legend-list-props';
import { spacing } from '@/theme';

const ESTIMATED_ROW_HEIGHT = 56;

/** A virtualised list in a panel that fills the rest of the screen. */
export function PanelList<Item>(props: LegendListProps<Item> & { ref?: Ref<LegendListRef> }): ReactNode {
  return (
    <Panel padding={0} style={styles.panel}>
      <LegendList
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        recycleItems={false}
        {...KEYBOARD_TAP_PROPS}
        style={styles.list}
        contentContainerStyle={styles.content}
        {...props}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, margin: spacing.md, marginTop: spacing.xs, overflow: 'hidden' },
  list: { flex: 1 },
  content: { padding: spacing.xs },
});
