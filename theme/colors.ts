const sharedColors = {
  accent: '#5865F2',
  accentPressed: '#4752C4',
  onAccent: '#FFFFFF',
  success: '#22C55E',
  warning: '#F97316',
  danger: '#DC2626',
  brandStart: '#6E8EFB',
  brandEnd: '#A777E3',
  /** Darkens a filled control on hover, which keeps its white label above a contrast of 4.5. */
  filledHover: 'rgba(0, 0, 0, 0.1)',
  filledPressed: 'rgba(0, 0, 0, 0.19)',
};

export const darkColors = {
  ...sharedColors,
  backgroundTop: '#050508',
  backgroundBottom: '#0A0A2C',
  panel: '#1B1F3A',
  edge: 'rgba(255, 255, 255, 0.18)',
  divider: 'rgba(255, 255, 255, 0.1)',
  shadow: 'rgba(0, 0, 0, 0.24)',
  backdrop: 'rgba(2, 2, 10, 0.66)',
  hover: 'rgba(255, 255, 255, 0.06)',
  pressed: 'rgba(255, 255, 255, 0.12)',
  text: '#FFFFFF',
  mutedText: '#AEB7CC',
  accentText: '#A5B0FF',
  successText: '#4ADE80',
  warningText: '#FDBA74',
  dangerText: '#FCA5A5',
  selection: 'rgba(88, 101, 242, 0.22)',
  bubble: '#23273F',
  unreadCount: '#FACC15',
};

export type ThemeColors = typeof darkColors;
export type ColorName = keyof ThemeColors;

export const lightColors: ThemeColors = {
  ...sharedColors,
  backgroundTop: '#FFFFFF',
  backgroundBottom: '#EEF1F8',
  panel: '#FFFFFF',
  edge: 'rgba(15, 23, 42, 0.12)',
  divider: 'rgba(15, 23, 42, 0.09)',
  shadow: 'rgba(15, 23, 42, 0.07)',
  backdrop: 'rgba(15, 23, 42, 0.4)',
  hover: 'rgba(15, 23, 42, 0.04)',
  pressed: 'rgba(15, 23, 42, 0.09)',
  text: '#0F172A',
  mutedText: '#526077',
  accentText: '#4350D6',
  successText: '#166534',
  warningText: '#9A3412',
  dangerText: '#B91C1C',
  selection: 'rgba(88, 101, 242, 0.12)',
  bubble: '#FFFFFF',
  unreadCount: '#92400E',
};

/** Each has a contrast of at least 4.5 with white initials. */
export const AVATAR_COLORS = ['#9333EA', '#0E7490', '#4F5BD5', '#B45309', '#15803D', '#BE185D'] as const;

/** Returns `hexColor` (`#RRGGBB`) with an alpha channel. `opacity` ranges from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alphaHex = Math.round(opacity * 255).toString(16);
  return hexColor + alphaHex.padStart(2, '0');
}
