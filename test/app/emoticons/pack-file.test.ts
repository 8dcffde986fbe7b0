import { range } from 'es-toolkit';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { MAX_EMOTICON_BYTES } from '@/contract/emoticons';
import { readPackFile } from '@/services/emoticons/pack-file';
import { EmoticonLinkError } from '@/services/emoticons/source-pack';

function createArchive(paths: string[], content: Uint8Array = strToU8('냥이 팩\n')) {
  return zipSync(Object.fromEntries(paths.map((path) => [path, content])), { level: 1 });
}

function listImageNamesByPack(fileName: string, paths: string[]) {
  const packs = readPackFile(fileName, createArchive(paths));
  return Object.fromEntries(packs.map(({ name, images }) => [name, images.map((image) => image.name)]));
}

test('a .wastickers file gives its title and stickers, without the tray icon', () => {
  const paths = ['title.txt', 'author.txt', 'tray.png', '1.webp', '2.webp'];
  expect(listImageNamesByPack('export.wastickers', paths)).toEqual({ '냥이 팩': ['1.webp', '2.webp'] });
});

test('a ZIP is named after its file and sorted numerically', () => {
  expect(listImageNamesByPack('Cats.zip', ['10.png', '2.GIF', '1.webp'])).toEqual({
    Cats: ['1.webp', '2.GIF', '10.png'],
  });
});

test('each directory becomes a pack, with either path separator', () => {
  expect(listImageNamesByPack('all.zip', ['all/Cats/a.png', 'all\\Dogs\\b.png'])).toEqual({
    Cats: ['a.png'],
    Dogs: ['b.png'],
  });
});

test('macOS and Windows metadata is ignored', () => {
  const metadata = [
    '__MACOSX/Cats/._a.png',
    'Cats/._a.png',
    'Cats/.DS_Store',
    'Cats/Thumbs.db',
    'Cats/Folder.jpg',
  ];
  expect(listImageNamesByPack('all.zip', ['Cats/a.png', ...metadata])).toEqual({ Cats: ['a.png'] });
});

test('a small archive that inflates past the limit is refused', () => {
  const paths = range(26).map((index) => `${index}.png`);
  const archive = createArchive(paths, new Uint8Array(MAX_EMOTICON_BYTES));
  expect(() => readPackFile('large.zip', archive)).toThrow('archive_too_large');
});

test('an archive with too many entries is refused', () => {
  const archive = createArchive(range(5001).map(String), new Uint8Array());
  expect(() => readPackFile('many.zip', archive)).toThrow('archive_too_large');
});

test('an image over the size limit is not inflated', async () => {
  const [pack] = readPackFile('large.zip', createArchive(['a.png'], new Uint8Array(MAX_EMOTICON_BYTES + 1)));
  expect(await pack!.images[0]!.loadBytes()).toBeUndefined();
});

test('an entry that understates its size yields no more than it declared', async () => {
  const archive = Buffer.from(createArchive(['a.png'], new Uint8Array(1_000_000)));
  const uncompressedSizeOffset = archive.lastIndexOf('PK\x01\x02') + 24;
  archive.writeUInt32LE(100, uncompressedSizeOffset);
  const [pack] = readPackFile('understated.zip', archive);
  expect(await pack!.images[0]!.loadBytes()).toHaveLength(100);
});

test('bytes that are not a ZIP are refused with a link error', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 200 }), (bytes) => {
      expect(() => readPackFile('pack.zip', bytes)).toThrow(EmoticonLinkError);
    }),
    { seed: 1 },
  );
});
