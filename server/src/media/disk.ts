import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { MediaStore } from './store';

export async function diskStore(dir: string): Promise<MediaStore> {
  await mkdir(dir, { recursive: true });
  const remove = (name: string): Promise<void> => rm(join(dir, name), { force: true });
  return {
    async put(name, bytes) {
      try {
        await writeFile(join(dir, name), bytes, { flush: true });
      } catch (error) {
        // A full disk leaves half a file.
        await remove(name);
        throw error;
      }
    },
    get: (name) => readFile(join(dir, name)),
    remove,
  };
}
