import { useDrawerStatus } from '@react-navigation/drawer';
import { type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAccountActions } from '@/components/account/useAccountActions';
import { Divider, ListRow, Panel } from '@/components/ui';
import { useMyWorkspaces } from '@/lib/hooks/query/workspace';
import { spacing } from '@/theme';
import { AccountSummary } from './AccountSummary';

export function AccountDrawer({ onClose }: { onClose: () => void }): ReactNode {
  const actions = useAccountActions();
  const isOpen = useDrawerStatus() === 'open';
  const { refetch: refetchWorkspaces } = useMyWorkspaces();
  // A closed drawer is only moved off screen. `inert` takes it out of a browser's Tab order.
  const visibilityProps = { 'aria-hidden': !isOpen, inert: !isOpen };

  useEffect(() => {
    if (isOpen) void refetchWorkspaces();
  }, [isOpen, refetchWorkspaces]);

  function runAfterClosing(runAction: () => void): void {
    onClose();
    // Closing pops a browser history entry. A navigation in the same render would replace the entry below it.
    requestAnimationFrame(() => runAction());
  }

  return (
    <SafeAreaView edges={['top', 'bottom', 'left']} style={styles.drawer}>
      <Panel {...visibilityProps} padding={0} style={styles.panel}>
        <View style={styles.summary}>
          <AccountSummary />
        </View>
        <Divider />
        <ScrollView contentContainerStyle={styles.actions}>
          {actions.map(({ label, onPress, ...action }, index) => (
            <ListRow
              {...action}
              key={index}
              title={label}
              // The drawer stays open for a confirmation, which its closing `popstate` would dismiss.
              onPress={() => (action.isDestructive ? onPress() : runAfterClosing(onPress))}
            />
          ))}
        </ScrollView>
      </Panel>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  drawer: { flex: 1, padding: spacing.md },
  panel: { flex: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  actions: { padding: spacing.xs },
});
