import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { parseEntry, type Entry } from './line';

const MAX_LINE_BYTES = 2 ** 20;
const UTF8 = new TextDecoder('utf-8', { fatal: true });

/** Stops at a line that is too long, so that a file without line breaks cannot fill the memory. */
async function* readLines(path: string): AsyncGenerator<Buffer> {
  const file = createReadStream(path);
  // A failure of either stream reaches the loop below.
  const chunks: AsyncIterable<Buffer> = /\.gz$/i.test(path)
    ? pipeline(file, createGunzip(), () => {})
    : file;
  let rest = Buffer.alloc(0);
  try {
    for await (const chunk of chunks) {
      rest = Buffer.concat([rest, chunk]);
      for (let end; (end = rest.indexOf('\n')) >= 0; rest = rest.subarray(end + 1))
        yield rest.subarray(0, end);
      if (rest.length > MAX_LINE_BYTES) break;
    }
  } catch (cause) {
    throw new Error(`${path} cannot be read: ${(cause as Error).message}`, { cause });
  }
  yield rest;
}

function parseJson(place: string, bytes: Buffer): unknown {
  if (bytes.length > MAX_LINE_BYTES) throw new Error(`${place}: A line may hold 1 MB at most`);
  try {
    const json = UTF8.decode(bytes).trim();
    return json ? JSON.parse(json) : undefined;
  } catch (cause) {
    throw new Error(
      `${place}: Give one JSON object a line, in UTF-8 (${(cause as Error).message})`,
      { cause },
    );
  }
}

/** Streams the lines of catalog files, plain or `.gz`. Throws at the first bad one. */
export async function* readCatalogFiles(...paths: string[]): AsyncGenerator<Entry> {
  for (const path of paths) {
    const name = basename(path);
    let number = 0;
    for await (const bytes of readLines(path)) {
      const place = `${name}, line ${++number}`;
      const value = parseJson(place, bytes);
      if (value !== undefined) yield parseEntry(place, value);
    }
  }
}
