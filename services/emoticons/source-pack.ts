export const MAX_PACK_FILE_BYTES = 50 * 1024 ** 2;

export type SourceImage = {
  name: string;
  /** Resolves with `undefined` if the source no longer has the image. */
  loadBytes: () => Promise<Uint8Array | undefined>;
};

/** A pack as a Matrix account or a pack file provides it, before its images are uploaded. */
export type SourcePack = { name: string; images: SourceImage[] };

export type LinkErrorCode =
  | 'invalid_archive'
  | 'archive_too_large'
  | 'no_images'
  | 'too_many_images'
  | 'homeserver_unreachable'
  | 'credential_refused'
  | 'password_unsupported';

export class EmoticonLinkError extends Error {
  constructor(
    readonly code: LinkErrorCode,
    options?: ErrorOptions,
  ) {
    super(`Emoticon link failed: ${code}.`, options);
  }
}
