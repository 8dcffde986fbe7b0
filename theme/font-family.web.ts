import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';

export const FONT_FAMILY = 'Inter, system-ui, sans-serif';
export const MONOSPACE_FONT_FAMILY = 'ui-monospace, Menlo, Consolas, monospace';

const ASSET_BY_WEIGHT = { 400: Inter_400Regular, 600: Inter_600SemiBold, 700: Inter_700Bold };

// expo-font registers one family per file. One family with weights lets the CJK and Thai fallbacks turn bold.
for (const [weight, asset] of Object.entries(ASSET_BY_WEIGHT)) {
  const source = `url("${Asset.fromModule(asset).uri}")`;
  document.fonts.add(new FontFace('Inter', source, { weight, display: 'swap' }));
}
