import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Keys are paths that the server makes from ids, never from users' text. */
export interface FileStore {
  /** Resolves once the bytes are on disk. A key is written only once. */
  write(key: string, bytes: Uint8Array): Promise<void>;
  read(key: string): Promise<Buffer>;
  /** Removes a file, or all the files below a folder's key. */
  remove(key: string): Promise<void>;
}

export function createDirectoryStore(directory: string): FileStore {
  const pathOf = (key: string) => path.join(directory, key);

  return {
    async write(key, bytes) {
      await mkdir(path.dirname(pathOf(key)), { recursive: true });
      await writeFile(pathOf(key), bytes, { flag: 'wx', flush: true });
    },
    read: (key) => readFile(pathOf(key)),
    remove: (key) => rm(pathOf(key), { recursive: true, force: true }),
  };
}
