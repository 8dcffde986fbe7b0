import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useAppearance } from './appearance';
import { darkColors, lightColors, type ThemeColors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

const DARK_THEME: Theme = { isDark: true, colors: darkColors };
const LIGHT_THEME: Theme = { isDark: false, colors: lightColors };

const ThemeContext = createContext(DARK_THEME);

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const systemScheme = useColorScheme();
  const appearance = useAppearance();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ThemeContext value={scheme === 'light' ? LIGHT_THEME : DARK_THEME}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
