import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/ui';
import { KEYBOARD_TAP_PROPS } from '@/components/ui/legend-list-props';
import { radii, spacing } from '@/theme';

const ESTIMATED_ROW_HEIGHT = 56;
/** Taller than any window. Capping the state keeps a long list from rendering again as it measures rows. */
const MAX_PANEL_HEIGHT = 5000;
const CONTENT_SIZE_NAMES = ['headerSize', 'totalSize', 'footerSize'] as const;

/** A virtualised list that fills the rest of the screen. The panel behind it ends after the last row. */
export function PanelList<Item>({
  ref,
  onLoad,
  ...props
}: LegendListProps<Item> & { ref?: Ref<LegendListRef> }): ReactNode {
  const [panelHeight, setPanelHeight] = useState(0);
  const listRef = useRef<LegendListRef>(null);
  useImperativeHandle<LegendListRef | null, LegendListRef | null>(ref, () => listRef.current, []);

  function updatePanelHeight(): void {
    setPanelHeight(Math.min(listRef.current?.getState().contentLength ?? 0, MAX_PANEL_HEIGHT));
  }

  /** The web list never calls `onContentSizeChange`. These listeners have the list's own lifetime. */
  function subscribeToContentLength(): void {
    for (const sizeName of CONTENT_SIZE_NAMES)
      listRef.current?.getState().listen(sizeName, updatePanelHeight);
    updatePanelHeight();
  }

  return (
    <View style={styles.frame}>
      {panelHeight > 0 && <Panel padding={0} style={[styles.panel, { height: panelHeight }]} />}
      <View style={styles.clip}>
        <LegendList
          ref={listRef}
          estimatedItemSize={ESTIMATED_ROW_HEIGHT}
          recycleItems={false}
          {...KEYBOARD_TAP_PROPS}
          style={styles.list}
          contentContainerStyle={styles.content}
          onLoad={(info) => {
            subscribeToContentLength();
            onLoad?.(info);
          }}
          {...props}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, margin: spacing.md, marginTop: spacing.xs },
  panel: { position: 'absolute', width: '100%', maxHeight: '100%' },
  // The margin keeps the rows inside the panel's border.
  clip: { flex: 1, margin: 1, borderRadius: radii.card - 1, overflow: 'hidden' },
  list: { flex: 1 },
  content: { padding: spacing.xs },
});
