import type { TextStyle } from 'react-native';

export const fontWeights = { regular: '400', semibold: '600', bold: '700' } as const;
export type FontWeightName = keyof typeof fontWeights;

export const typography = {
  title: { fontSize: 23, lineHeight: 31, fontWeight: fontWeights.bold },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: fontWeights.bold },
  label: { fontSize: 15, lineHeight: 21, fontWeight: fontWeights.semibold },
  body: { fontSize: 15, lineHeight: 21, fontWeight: fontWeights.regular },
  small: { fontSize: 14, lineHeight: 20, fontWeight: fontWeights.regular },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: fontWeights.regular },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
