import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';

// This module runs from `server/src` or, bundled, from `server/dist`. Both are at the same depth.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_BUILD_DIRECTORY = fileURLToPath(new URL('../../dist/web', import.meta.url));
export const TEXT_EXTRACTOR_PATH = fileURLToPath(
  new URL(`text-extractor${extname(import.meta.url)}`, import.meta.url),
);
export const CALENDAR_SCANNER_PATH = fileURLToPath(
  new URL(`calendar-scanner${extname(import.meta.url)}`, import.meta.url),
);
