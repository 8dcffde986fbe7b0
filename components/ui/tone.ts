import { applyOpacity, type ColorName, type ThemeColors } from '@/theme';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

interface ToneColors {
  backgroundColor: string;
  borderColor: string;
  textColor: ColorName;
}

/** The tinted fill, edge and readable text colour that chips, tiles and banners share. */
export function getToneColors(tone: Tone, colors: ThemeColors): ToneColors {
  if (tone === 'neutral') {
    return { backgroundColor: colors.hover, borderColor: colors.edge, textColor: 'mutedText' };
  }
  return {
    backgroundColor: tone === 'accent' ? colors.selection : applyOpacity(colors[tone], 0.14),
    borderColor: applyOpacity(colors[tone], 0.4),
    textColor: `${tone}Text`,
  };
}
