import { getFileExtension } from '@/contract/files';

/** File systems allow 255 bytes, and a code point takes up to four. */
const MAX_STEM_LENGTH = 58;
/** Reserved in Android's shared storage or in a `file:` URI. */
const RESERVED_CHARACTERS = /["#%*/:<>?[\\\]^`{|}]/g;

/** A form of `name` that a phone can store, numbered if `existingNames` already has it. */
export function getDeviceFileName(name: string, existingNames: string[] = []): string {
  const extension = getFileExtension(name);
  const fullStem = name.slice(0, name.length - extension.length).replace(RESERVED_CHARACTERS, '_');
  const stem = [...fullStem].slice(0, MAX_STEM_LENGTH).join('');
  let deviceName = stem + extension;
  for (let copyNumber = 1; existingNames.includes(deviceName); copyNumber += 1) {
    deviceName = `${stem} (${copyNumber})${extension}`;
  }
  return deviceName;
}
