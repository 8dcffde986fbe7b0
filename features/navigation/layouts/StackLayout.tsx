import { useNavigationState } from '@react-navigation/native';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '@/theme';
import { ScreenErrorBoundary } from '../components/ScreenErrorBoundary';
import { STACK_PRESENTATION, StackScreenFrame } from '../components/StackScreenFrame';

const MAX_MOUNTED_SCREEN_COUNT = 3;

/** The sidebar only ever pushes, which keeps the browser's history right, so old screens are unmounted. */
function RecentScreen({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
  const isWide = useIsWide();
  const isOld = useNavigationState(({ routes }) =>
    routes.slice(0, -MAX_MOUNTED_SCREEN_COUNT).some(({ key }) => key === routeKey),
  );
  return isWide && isOld ? null : children;
}

export function StackLayout(): ReactNode {
  const isWide = useIsWide();
  return (
    <View role="main" style={styles.main}>
      <Stack
        screenOptions={{
          headerShown: false,
          presentation: STACK_PRESENTATION,
          animation: isWide ? 'none' : 'default',
        }}
        screenLayout={({ route, children }) => (
          <RecentScreen routeKey={route.key}>
            <StackScreenFrame>
              <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
            </StackScreenFrame>
          </RecentScreen>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({ main: { flex: 1 } });
