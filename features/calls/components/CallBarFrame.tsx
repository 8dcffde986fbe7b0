import { usePathname } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme';
import { CALL_PATH } from '../call-route';
import { useCallState } from '../hooks/useCallController';
import { CALL_BAR_HEIGHT, CallBar } from './CallBar';

/**
 * Shows the call bar on every screen but the call's own. The bar extends the top safe-area inset
 * instead of moving the screens, whose keyboard avoidance assumes that they fill the window.
 */
export function CallBarFrame({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const isInCall = useCallState(({ joinedCall }) => joinedCall !== null);
  const hasBar = usePathname() !== CALL_PATH && isInCall;
  const barTop = insets.top + spacing.sm;
  const screenInsets = useMemo(
    () => (hasBar ? { ...insets, top: barTop + CALL_BAR_HEIGHT } : insets),
    [hasBar, insets, barTop],
  );

  return (
    <View style={styles.frame}>
      {hasBar && (
        <View style={[styles.bar, { top: barTop, left: insets.left, right: insets.right }]}>
          <CallBar />
        </View>
      )}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  bar: { position: 'absolute', zIndex: 1, paddingHorizontal: spacing.md },
});
