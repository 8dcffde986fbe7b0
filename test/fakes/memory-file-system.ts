// The part of expo-file-system that the emoticon cache uses. A file has a size and no content.
import { sumBy } from 'es-toolkit';
import { vi } from 'vitest';

/** In the order of creation. */
export const sizeBytesByUri = new Map<string, number>();

/** @public Imported through `vi.mock`. */
export const Paths = { cache: { uri: 'cache' } };

export class File {
  static downloadFileAsync = vi.fn<(url: string, destination: File, options: object) => Promise<void>>();

  readonly uri: string;

  constructor(
    private readonly directory: Directory,
    name: string,
  ) {
    this.uri = `${directory.uri}/${name}`;
  }

  get exists() {
    return sizeBytesByUri.has(this.uri);
  }

  get size() {
    return sizeBytesByUri.get(this.uri) ?? 0;
  }

  get modificationTime() {
    return [...sizeBytesByUri.keys()].indexOf(this.uri);
  }

  rename(name: string) {
    sizeBytesByUri.set(new File(this.directory, name).uri, this.size);
    this.delete();
  }

  delete() {
    sizeBytesByUri.delete(this.uri);
  }
}

/** @public Imported through `vi.mock`. */
export class Directory {
  readonly uri: string;
  readonly exists = true;

  constructor(parent: { uri: string }, name: string) {
    this.uri = `${parent.uri}/${name}`;
  }

  get size() {
    return sumBy(this.list(), ({ size }) => size);
  }

  create() {}

  list() {
    const uris = [...sizeBytesByUri.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    return uris.map((uri) => new File(this, uri.slice(this.uri.length + 1)));
  }

  delete() {
    for (const file of this.list()) file.delete();
  }
}
