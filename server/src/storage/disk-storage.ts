import { access, constants, mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { StartupError } from '../startup-error';
import type { FileStorage } from './file-storage';

export function createDiskStorage(rootDirectory: string): FileStorage {
  return {
    async assertWritable() {
      try {
        await mkdir(rootDirectory, { recursive: true });
        await access(rootDirectory, constants.W_OK);
      } catch (error) {
        throw new StartupError(`Cannot write to FILES_DIR=${rootDirectory}: ${(error as Error).message}`);
      }
    },
    async writeObject(key, content) {
      const path = join(rootDirectory, key);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeFile(path, content, { mode: 0o600, flush: true });
    },
    async readObject(key, range) {
      const fileHandle = await open(join(rootDirectory, key));
      return fileHandle.createReadStream(range);
    },
    deleteObject: (key) => rm(join(rootDirectory, key), { force: true }),
  };
}
