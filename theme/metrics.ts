export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, md: 12, bubble: 16, card: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  header: 48,
  /** Windows at least this wide get the PC layout. */
  wideBreakpoint: 768,
  readableWidth: 720,
  sidePane: 340,
} as const;
