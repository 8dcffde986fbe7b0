import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { Slot } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useTheme } from '@/theme';

export function RootLayout(): ReactNode {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.backgroundTop } };
  }, [colors, isDark]);

  return (
    <ThemeProvider value={navigationTheme}>
      <Slot />
    </ThemeProvider>
  );
}
