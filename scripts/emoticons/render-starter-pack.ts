import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { POSES } from './poses';
import { createStickerSvg } from './puppy';

const OUTPUT_DIRECTORY = 'assets/emoticons';
const SIZE_PIXELS = 384;

async function renderStarterPack(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, layers] of Object.entries(POSES)) {
    await sharp(Buffer.from(createStickerSvg(layers.join(''))))
      .resize(SIZE_PIXELS)
      .webp({ quality: 85 })
      .toFile(`${OUTPUT_DIRECTORY}/${name}.webp`);
  }
}

void renderStarterPack();
