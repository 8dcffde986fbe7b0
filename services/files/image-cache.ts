import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { createEmoticonDirectory, deleteEmoticonDirectory } from '@/services/emoticons/emoticon-files';

/** The fixed limit of expo-image's cache on Android. On iOS it has none by default. */
const MAX_IMAGE_CACHE_BYTES = 250 * 1024 ** 2;

export async function createImageCache(): Promise<void> {
  if (Platform.OS === 'ios') Image.configureCache({ maxDiskSize: MAX_IMAGE_CACHE_BYTES });
  createEmoticonDirectory();
}

export async function deleteImageCache(): Promise<void> {
  deleteEmoticonDirectory();
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
