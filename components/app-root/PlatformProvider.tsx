import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useTheme } from '@/theme';

/** Tracks gestures and the keyboard, and themes the status bar and the window behind the screens. */
export function PlatformProvider({ children }: { children: ReactNode }): ReactNode {
  const { colors, isDark } = useTheme();

  useEffect(() => {
    void setBackgroundColorAsync(colors.backgroundTop);
  }, [colors]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        {children}
        <StatusBar style={isDark ? 'light' : 'dark'} />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
