import latinSubset from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import vietnameseSubset from '@fontsource-variable/inter/files/inter-vietnamese-wght-normal.woff2';
import { Asset } from 'expo-asset';

export const FONT_FAMILY = 'Inter, system-ui, sans-serif';
export const MONOSPACE_FONT_FAMILY = 'ui-monospace, Menlo, Consolas, monospace';

const SUBSETS = [
  { asset: latinSubset },
  {
    asset: vietnameseSubset,
    unicodeRange: 'U+102-103, U+110-111, U+128-129, U+168-169, U+1A0-1B0, U+1EA0-1EF9, U+20AB',
  },
];

// expo-font cannot declare weights or Unicode ranges. With them, the browser downloads only the subsets
// on screen, and the CJK and Thai fallback fonts follow `fontWeight`.
for (const { asset, unicodeRange } of SUBSETS) {
  const source = `url("${Asset.fromModule(asset).uri}")`;
  document.fonts.add(new FontFace('Inter', source, { weight: '100 900', display: 'swap', unicodeRange }));
}
