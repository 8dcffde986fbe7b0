import { getFileExtension } from '@/contract/files';

/** File systems allow 255 bytes, and a code point takes up to four. */
const MAX_STEM_LENGTH = 60;
/** Reserved in Android's shared storage or in a `file:` URI. */
const RESERVED_CHARACTERS = /["#%*/:<>?[\\\]^`{|}]/g;

export function getDeviceFileName(name: string): string {
  const extension = getFileExtension(name);
  const stem = name.slice(0, name.length - extension.length).replace(RESERVED_CHARACTERS, '_');
  return [...stem].slice(0, MAX_STEM_LENGTH).join('') + extension;
}
