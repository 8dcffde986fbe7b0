export { APPEARANCES, setAppearance, useAppearance } from './appearance';
export { applyOpacity, AVATAR_COLORS, darkColors, type ColorName, type ThemeColors } from './colors';
export { FONT_FAMILY, MONOSPACE_FONT_FAMILY } from './font-family';
export { radii, sizes, spacing } from './metrics';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { fontWeights, typography, type FontWeightName, type TextVariant } from './typography';
export { useIsWide } from './useIsWide';
