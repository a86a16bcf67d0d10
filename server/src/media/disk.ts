import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { MediaStore } from './store';

export async function diskStore(dir: string): Promise<MediaStore> {
  await mkdir(dir, { recursive: true });
  return {
    put: (name, bytes) => writeFile(join(dir, name), bytes, { flush: true }),
    get: (name) => readFile(join(dir, name)),
    remove: (name) => rm(join(dir, name), { force: true }),
  };
}
