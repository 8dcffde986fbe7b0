import type { Readable } from 'node:stream';

/** Both offsets are inclusive, as in an HTTP `Range` header. */
export type ByteRange = { start: number; end: number };

/** Holds the bytes of uploaded files. The server generates every `key`; none contains a user's input. */
export type FileStorage = {
  /** Runs at start. Throws a `StartupError` that names the setting if the storage is unusable. */
  assertWritable: () => Promise<void>;
  /** Resolves once the object is durable. After a rejection, a partial object may remain. */
  writeObject: (key: string, content: Readable) => Promise<void>;
  /** Rejects if the object does not exist. */
  readObject: (key: string, range?: ByteRange) => Promise<Readable>;
  /** Succeeds if the object does not exist. */
  deleteObject: (key: string) => Promise<void>;
};
