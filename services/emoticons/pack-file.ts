import { strFromU8, type UnzipFileInfo, type Unzipped, unzipSync } from 'fflate';
import { MAX_EMOTICON_BYTES } from '@/contract/emoticons';
import { groupBy } from '@/tree-shaken/es-toolkit';
import { EmoticonLinkError, MAX_PACK_FILE_BYTES, type SourcePack } from './source-pack';

const MAX_ENTRY_COUNT = 5000;

const TITLE_PATH = 'title.txt';
const IMAGE_PATH = /\.(a?png|webp|gif|jpe?g)$/i;
/** macOS resource forks, hidden files, and the thumbnails and recycle bin of Windows. */
const SYSTEM_PATH = /(^|[/\\])(__MACOSX|\$RECYCLE\.BIN|\.[^./\\]|(Folder|AlbumArt[^/\\]*)\.jpg$)/i;
const PATH_SEPARATOR = /[/\\]/;

type Archive = { imagePaths: string[]; bytesByPath: Unzipped };

/** fflate inflates each entry into a buffer of its declared size, so limits on those sizes bound the memory. */
function extractArchive(archiveBytes: Uint8Array): Archive {
  const imagePaths = new Set<string>();
  let entryCount = 0;
  let extractedBytes = 0;

  function shouldExtractEntry({ name, size, originalSize }: UnzipFileInfo): boolean {
    entryCount += 1;
    const isImage = IMAGE_PATH.test(name) && !SYSTEM_PATH.test(name);
    const sizeBytes = Math.max(size, originalSize);
    const shouldExtract = (isImage || name === TITLE_PATH) && sizeBytes <= MAX_EMOTICON_BYTES;
    if (isImage) imagePaths.add(name);
    if (shouldExtract) extractedBytes += sizeBytes;
    if (entryCount > MAX_ENTRY_COUNT || extractedBytes > MAX_PACK_FILE_BYTES) {
      throw new EmoticonLinkError('archive_too_large');
    }
    return shouldExtract;
  }

  try {
    const bytesByPath = unzipSync(archiveBytes, { filter: shouldExtractEntry });
    return { imagePaths: [...imagePaths], bytesByPath };
  } catch (error) {
    throw error instanceof EmoticonLinkError
      ? error
      : new EmoticonLinkError('invalid_archive', { cause: error });
  }
}

/** A `.wastickers` file holds WebP stickers and one PNG, which is the pack's tray icon. */
function omitTrayIcon(imagePaths: string[]): string[] {
  const stickerPaths = imagePaths.filter((path) => /\.webp$/i.test(path));
  return stickerPaths.length > 0 && stickerPaths.length === imagePaths.length - 1 ? stickerPaths : imagePaths;
}

/** Reads a `.wastickers` file or a ZIP of images. Each directory of images becomes one pack. */
export function readPackFile(fileName: string, archiveBytes: Uint8Array): SourcePack[] {
  const { imagePaths, bytesByPath } = extractArchive(archiveBytes);
  const titleBytes = bytesByPath[TITLE_PATH];
  const rootPackName = (titleBytes && strFromU8(titleBytes).trim()) || fileName.replace(/\.\w+$/, '');
  const paths = titleBytes ? omitTrayIcon(imagePaths) : imagePaths;
  paths.sort(new Intl.Collator('en', { numeric: true }).compare);
  const pathsByDirectory = groupBy(paths, (path) => `/${path.split(PATH_SEPARATOR).slice(0, -1).join('/')}`);
  return Object.entries(pathsByDirectory).map(([directory, packPaths]) => ({
    name: directory.split('/').pop() || rootPackName,
    images: packPaths.map((path) => ({
      name: path.split(PATH_SEPARATOR).pop() ?? path,
      loadBytes: async () => bytesByPath[path],
    })),
  }));
}
