import { setImmediate } from 'node:timers/promises';
import { ApiError, LIMITS } from '@taste-archive/contract';
import yauzl from 'yauzl';
import { tooLarge, unreadable } from './refusals';

export interface Upload {
  name: string;
  bytes: Buffer;
}

export interface SourceFile {
  path: string;
  /** Its text, in pieces so small that other requests are served in between. */
  read(): AsyncGenerator<string>;
}

type Chunks = Iterable<Buffer> | AsyncIterable<Buffer>;

const PIECE_BYTES = 16_384;
// Zipping a folder on a Mac adds a "._" twin of each file.
const DATA_FILE = /(?:^|\/)(?!\._)[^/]*\.(?:csv|tsv|txt|json)$/i;

function refuseZip(error: unknown): never {
  if (error instanceof ApiError) throw error;
  throw unreadable('This ZIP file is damaged or has a password. Download it again');
}

const sourceFile = (path: string, open: () => Chunks): SourceFile => ({
  path,
  async *read() {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    const decode = (bytes?: Buffer): string => {
      try {
        return decoder.decode(bytes, { stream: !!bytes });
      } catch {
        throw unreadable(`${path} is not UTF-8 text. In a spreadsheet, save it as “CSV UTF-8”`);
      }
    };
    for await (const chunk of open()) {
      for (let start = 0; start < chunk.length; start += PIECE_BYTES) {
        yield decode(chunk.subarray(start, start + PIECE_BYTES));
        await setImmediate();
      }
    }
    decode();
  },
});

async function unzip(bytes: Buffer): Promise<SourceFile[]> {
  // yauzl fails an entry that outgrows its stated size, so the stated sizes can be trusted.
  const zip = await yauzl.fromBufferPromise(bytes, { validateEntrySizes: true });
  if (zip.entryCount > LIMITS.importLists) throw tooLarge(LIMITS.importLists, 'files');
  const files: SourceFile[] = [];
  let unpackedBytes = 0;
  for await (const entry of zip.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > LIMITS.importUnpackedBytes)
      throw tooLarge(LIMITS.importUnpackedBytes / 2 ** 20, 'MB once unpacked');
    if (!DATA_FILE.test(entry.fileName)) continue;
    files.push(
      sourceFile(entry.fileName, async function* () {
        try {
          yield* await zip.openReadStreamPromise(entry);
        } catch (error) {
          refuseZip(error);
        }
      }),
    );
  }
  if (!files.length)
    throw unreadable('This holds no CSV file. If it is a spreadsheet, save it as “CSV UTF-8”');
  return files;
}

/** The data files in a ZIP file, or else the upload itself. */
export const openUpload = async ({ name, bytes }: Upload): Promise<SourceFile[]> =>
  bytes.toString('latin1', 0, 2) === 'PK'
    ? unzip(bytes).catch(refuseZip)
    : [sourceFile(name, () => [bytes])];

export async function readStart(file: SourceFile): Promise<string> {
  for await (const piece of file.read()) return piece;
  return '';
}
