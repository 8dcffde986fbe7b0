// Renders the app icons from assets/mark.svg. Run `npx tsx scripts/render-icons.ts` after changing it.
import { readFileSync } from 'node:fs';
import sharp from 'sharp';

const mark = readFileSync('assets/mark.svg', 'utf8');
/** iOS and Android apply their own mask. */
const squareMark = mark.replace(' rx="30"', '');
const backgroundLayer = squareMark.replace('id="courtyard"', 'display="none"');
/** Android shows only the central two thirds of an adaptive icon's layers. */
const foregroundLayer = mark.replace('id="tile"', 'display="none"').replace('0 0 100 100', '-25 -25 150 150');

const ICONS = [
  { filePath: 'assets/icon.png', svg: squareMark, sizePx: 1024 },
  { filePath: 'assets/adaptive-icon-background.png', svg: backgroundLayer, sizePx: 1024 },
  { filePath: 'assets/adaptive-icon-foreground.png', svg: foregroundLayer, sizePx: 1024 },
  { filePath: 'assets/splash-icon.png', svg: mark, sizePx: 512 },
  { filePath: 'assets/favicon.png', svg: mark, sizePx: 96 },
  { filePath: 'public/icon-192.png', svg: mark, sizePx: 192 },
  { filePath: 'public/icon-512.png', svg: mark, sizePx: 512 },
  { filePath: 'public/icon-maskable.png', svg: squareMark, sizePx: 512 },
];

for (const { filePath, svg, sizePx } of ICONS) {
  void sharp(Buffer.from(svg)).resize(sizePx).png({ compressionLevel: 9 }).toFile(filePath);
}
