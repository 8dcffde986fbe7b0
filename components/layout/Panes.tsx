import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, useTheme } from '@/theme';

/** True inside the list and aside panes, which leave window-wide banners to the main pane. */
export const IsSidePaneContext = createContext(false);

export interface PanesProps {
  /** The fixed-width pane before the main one. Omit it on a phone. */
  list?: ReactNode;
  /** The fixed-width pane after the main one, such as a thread. */
  aside?: ReactNode;
  children: ReactNode;
}

/** List beside detail. The main pane keeps its state when a side pane appears or disappears. */
export function Panes({ list, aside, children }: PanesProps): ReactNode {
  const { colors } = useTheme();
  const paneStyle = [styles.sidePane, { borderColor: colors.divider, backgroundColor: colors.backgroundTop }];
  return (
    <View style={styles.panes}>
      {list && (
        <View style={[paneStyle, styles.list]}>
          <IsSidePaneContext value>{list}</IsSidePaneContext>
        </View>
      )}
      <View style={styles.main}>{children}</View>
      {aside && (
        <View style={[paneStyle, styles.aside]}>
          <IsSidePaneContext value>{aside}</IsSidePaneContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  sidePane: { width: sizes.sidePane },
  list: { borderRightWidth: 1 },
  aside: { borderLeftWidth: 1 },
});
