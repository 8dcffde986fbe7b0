import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import type { LocalFile } from '@/api/files/local-file';
import { DEFAULT_MIME, normalizeFileName } from '@/contract/files';
import { ensurePermission } from '@/lib/permissions';

// Each picker resolves with an empty array when it is cancelled or its permission is refused.

function convertMedia({ assets }: ImagePicker.ImagePickerResult): LocalFile[] {
  return (assets ?? []).map((asset) => ({
    name: normalizeFileName(asset.fileName ?? asset.uri.slice(asset.uri.lastIndexOf('/') + 1)),
    mime: asset.mimeType || DEFAULT_MIME,
    sizeBytes: asset.fileSize ?? 0,
    uri: asset.uri,
    blob: asset.file,
  }));
}

export async function pickFromCamera(): Promise<LocalFile[]> {
  // A phone's browser opens the camera app, for which the page needs no permission.
  if (Platform.OS !== 'web' && !(await ensurePermission('camera'))) return [];
  return convertMedia(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));
}

export async function pickFromGallery({ isMultiple = false, includesVideos = false } = {}): Promise<
  LocalFile[]
> {
  if (!(await ensurePermission('photos'))) return [];
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: includesVideos ? ['images', 'videos'] : ['images'],
    allowsMultipleSelection: isMultiple,
    // Makes iOS convert HEIC to JPEG, which every recipient can display.
    preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return convertMedia(result);
}

export async function pickDocuments({ isMultiple = false, types = ['*/*'] } = {}): Promise<LocalFile[]> {
  // `base64` defaults to true in a browser, where it would read the whole file into memory.
  const { assets } = await getDocumentAsync({ type: types, multiple: isMultiple, base64: false });
  return (assets ?? []).map((asset) => ({
    name: normalizeFileName(asset.name),
    mime: asset.mimeType || DEFAULT_MIME,
    sizeBytes: asset.size ?? 0,
    uri: asset.uri,
    blob: asset.file,
  }));
}

export async function pickAudioFiles(): Promise<LocalFile[]> {
  if (!(await ensurePermission('audio'))) return [];
  return pickDocuments({ isMultiple: true, types: ['audio/*'] });
}
