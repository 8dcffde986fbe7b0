import { use, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, useIsWide } from '@/theme';
import { Background } from './Background';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from './keyboard-views';
import { OfflineBanner } from './OfflineBanner';
import { IsSidePaneContext } from './Panes';

export const readableColumnStyle: ViewStyle = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: sizes.readableWidth,
};

export interface ScreenProps {
  header?: ReactNode;
  /** Pads, spaces and scrolls the children. Leave it off when they hold their own list. */
  isScrollable?: boolean;
  /**
   * `readable` centres a column for forms, and `full` fills the pane. `readableList` centres the header and the
   * footer around a list that scrolls from anywhere in the pane, and whose content has `readableColumnStyle`.
   */
  width?: 'readable' | 'readableList' | 'full';
  /** Set on the four tab screens, where the phone's tab bar covers the bottom inset. */
  hasTabBar?: boolean;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The frame of every screen and pane: gradient, safe area, offline banner and keyboard avoidance. */
export function Screen({
  header,
  isScrollable = false,
  width = 'readable',
  hasTabBar = false,
  footer,
  contentStyle,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isSidePane = use(IsSidePaneContext);
  const bottomInset = hasTabBar && !isWide ? 0 : insets.bottom;
  const columnStyle = width !== 'full' && readableColumnStyle;

  return (
    <Background
      style={{
        paddingTop: insets.top,
        paddingBottom: bottomInset,
        // In a wide window, the sidebar covers the left inset.
        paddingLeft: isWide ? 0 : insets.left,
        paddingRight: insets.right,
      }}
    >
      <View style={columnStyle}>
        {header}
        {!isSidePane && <OfflineBanner hasTopMargin={!header} />}
      </View>
      <KeyboardAvoidingView behavior="padding" enabled={!isScrollable || Boolean(footer)} style={styles.fill}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={spacing.xxl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scrollContent, columnStyle, contentStyle]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.fill, width === 'readable' && readableColumnStyle, contentStyle]}>
            {children}
          </View>
        )}
        {footer && <View style={columnStyle}>{footer}</View>}
      </KeyboardAvoidingView>
    </Background>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.md, padding: spacing.md, paddingTop: spacing.xs },
});
