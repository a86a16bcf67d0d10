import { createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sparingBundledTexts } from './bundled-texts';
import { connectToWikidata, type Connection } from './client';
import { gatherLines, type Choices } from './gather';
import { rememberIn } from './remember';

/** `file` appears only when it is whole. Until then, what has been fetched is kept beside it. */
export async function buildCatalog(
  file: string,
  options: Connection & Choices,
): Promise<{ works: number; artists: number }> {
  const folder = `${file}.parts`;
  await mkdir(folder, { recursive: true });
  const lines = gatherLines({
    ...options,
    wikidata: connectToWikidata(options),
    remember: rememberIn(folder),
  });

  const tally = { works: 0, artists: 0 };
  async function* texts(): AsyncGenerator<string> {
    for await (const line of sparingBundledTexts(lines)) {
      tally[line.type === 'artist' ? 'artists' : 'works']++;
      yield `${JSON.stringify(line)}\n`;
    }
  }
  const draft = join(folder, 'catalog');
  const packing = /\.gz$/i.test(file) ? createGzip() : new PassThrough();
  await pipeline(texts, packing, createWriteStream(draft, { flush: true }));
  await rename(draft, file);
  await rm(folder, { recursive: true });
  return tally;
}
