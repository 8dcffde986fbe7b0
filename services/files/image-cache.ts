import { Image } from 'expo-image';
import { createEmoticonDirectory, deleteEmoticonDirectory } from '@/services/emoticons/emoticon-files';

export async function createImageCache(): Promise<void> {
  createEmoticonDirectory();
}

export async function deleteImageCache(): Promise<void> {
  deleteEmoticonDirectory();
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
