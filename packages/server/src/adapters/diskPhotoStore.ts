// The PhotoStore port on a local or mounted directory.

import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { PhotoStore } from '../ports/photoStore';

export function createDiskPhotoStore(directory: string): PhotoStore {
  const resolvePath = (key: string): string =>
    path.join(directory, encodeURIComponent(key));

  return {
    async writePhoto(key, bytes) {
      await mkdir(directory, { recursive: true });
      await writeFile(resolvePath(key), bytes, { flush: true });
    },
    async readPhoto(key) {
      try {
        return await readFile(resolvePath(key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    deletePhoto: key => rm(resolvePath(key), { force: true }),
  };
}
