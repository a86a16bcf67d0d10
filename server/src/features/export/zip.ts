import { PassThrough, Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import yazl from 'yazl';

export interface ExportFile {
  path: string;
  content: Iterable<string | Buffer> | AsyncIterable<string>;
}

/** Makes each file only as fast as the ZIP is read. A failure breaks it off, so it cannot look whole. */
export function zipOf(files: Iterable<ExportFile>, mtime: Date): Readable {
  const zip = new yazl.ZipFile();
  const output = zip.outputStream as Readable;
  void (async () => {
    for (const { path, content } of files) {
      const file = new PassThrough();
      zip.addReadStream(file, path, { mtime });
      await pipeline(Readable.from(content), file);
    }
    zip.end();
  })().catch((error: Error) => output.destroy(error));
  return output;
}
