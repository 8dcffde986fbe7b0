import {
  isEmoticonImage,
  MAX_EMOTICON_BYTES,
  MAX_EMOTICONS_PER_LINK,
  type NewEmoticonLink,
} from '@/contract/emoticons';
import { NAME_MAX_LENGTH } from '@/contract/fields';
import type { FileSummary } from '@/contract/files';
import { chunk, compact, sumBy } from '@/tree-shaken/es-toolkit';
import { EmoticonLinkError, type SourceImage, type SourcePack } from './source-pack';

const PARALLEL_UPLOAD_COUNT = 4;

export type PackUploader = {
  uploadBytes: (name: string, bytes: Uint8Array) => Promise<FileSummary>;
  /** `fraction` ranges from 0 to 1. */
  onProgress: (fraction: number) => void;
};

export type UploadedPacks = { packs: NewEmoticonLink['packs']; imageCount: number; skippedCount: number };

function normalizePackName(name: string): string {
  const line = name
    .replace(/[\p{Cc}\uD800-\uDFFF]+/gu, ' ')
    .normalize('NFC')
    .trim();
  return [...line].slice(0, NAME_MAX_LENGTH).join('') || '…';
}

/** Resolves with the file id, or with `undefined` if the image is missing, too large or not decodable. */
async function uploadImage(image: SourceImage, { uploadBytes }: PackUploader): Promise<string | undefined> {
  const bytes = await image.loadBytes();
  if (!bytes || bytes.length > MAX_EMOTICON_BYTES) return undefined;
  const file = await uploadBytes(image.name, bytes);
  return isEmoticonImage(file) ? file.id : undefined;
}

/** Uploads every image byte for byte, which preserves animation. Unusable images are skipped and counted. */
export async function uploadPacks(sourcePacks: SourcePack[], uploader: PackUploader): Promise<UploadedPacks> {
  const totalCount = sumBy(sourcePacks, (pack) => pack.images.length);
  if (totalCount > MAX_EMOTICONS_PER_LINK) throw new EmoticonLinkError('too_many_images');

  const packs: UploadedPacks['packs'] = [];
  let doneCount = 0;
  for (const { name, images } of sourcePacks) {
    const fileIds: string[] = [];
    for (const batch of chunk(images, PARALLEL_UPLOAD_COUNT)) {
      fileIds.push(...compact(await Promise.all(batch.map((image) => uploadImage(image, uploader)))));
      doneCount += batch.length;
      uploader.onProgress(doneCount / totalCount);
    }
    if (fileIds.length > 0) packs.push({ name: normalizePackName(name), fileIds });
  }

  const imageCount = sumBy(packs, (pack) => pack.fileIds.length);
  if (imageCount === 0) throw new EmoticonLinkError('no_images');
  return { packs, imageCount, skippedCount: totalCount - imageCount };
}
