import { markEmoticonLinkFailed, saveEmoticonLink } from '@/api/emoticons/emoticon-links.api';
import { uploadFile } from '@/api/files/files.api';
import type { LocalFile } from '@/api/files/local-file';
import type { NewEmoticonLink } from '@/contract/emoticons';
import { DEFAULT_MIME, type FileSummary } from '@/contract/files';
import { listMatrixPacks } from '@/services/emoticons/matrix-packs';
import {
  discoverHomeserver,
  type MatrixCredential,
  runMatrixSession,
} from '@/services/emoticons/matrix-session';
import { EmoticonLinkError, MAX_PACK_FILE_BYTES, type SourcePack } from '@/services/emoticons/source-pack';
import { type PackUploader, type UploadedPacks, uploadPacks } from '@/services/emoticons/upload-packs';
import { createTemporaryFile, deleteTemporaryFile, readFileBytes } from '@/services/files/temporary-files';
import { noop } from '@/tree-shaken/es-toolkit';

type ProgressListener = PackUploader['onProgress'];

/** `existingLinkId` names the link that this attempt renews. */
export type MatrixLinkRequest = MatrixCredential & { existingLinkId?: string };

function uploadBytes(name: string, bytes: Uint8Array): Promise<FileSummary> {
  const file = createTemporaryFile(name, DEFAULT_MIME, bytes);
  return uploadFile(file).finally(() => deleteTemporaryFile(file));
}

async function linkPacks(
  source: Omit<NewEmoticonLink, 'packs'>,
  packs: SourcePack[],
  onProgress: ProgressListener,
): Promise<UploadedPacks> {
  const uploaded = await uploadPacks(packs, { uploadBytes, onProgress });
  await saveEmoticonLink({ ...source, packs: uploaded.packs });
  return uploaded;
}

export async function linkPackFile(file: LocalFile, onProgress: ProgressListener): Promise<UploadedPacks> {
  if (file.sizeBytes > MAX_PACK_FILE_BYTES) throw new EmoticonLinkError('archive_too_large');
  const { readPackFile } = await import('@/services/emoticons/pack-file');
  const packs = readPackFile(file.name, await readFileBytes(file));
  return linkPacks({ source: 'pack_file', sourceName: file.name }, packs, onProgress);
}

export async function linkMatrixAccount(
  { existingLinkId, ...credential }: MatrixLinkRequest,
  onProgress: ProgressListener,
): Promise<UploadedPacks> {
  try {
    return await runMatrixSession(await discoverHomeserver(credential.userId), credential, async (session) =>
      linkPacks({ source: 'matrix', sourceName: session.userId }, await listMatrixPacks(session), onProgress),
    );
  } catch (error) {
    // The member needs to see the link error, not a failure to record it.
    if (existingLinkId && error instanceof EmoticonLinkError)
      await markEmoticonLinkFailed(existingLinkId).catch(noop);
    throw error;
  }
}
