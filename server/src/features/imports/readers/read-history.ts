import { EXPORT_FILE } from '../../export/format';
import type { History } from '../history';
import { Collector } from './collector';
import { refuseTooManyRows } from './csv';
import { unreadable } from './refusals';
import { readTables } from './tables';
import { readOwnExport } from './taste-archive';
import { openUpload, readStart, type SourceFile, type Upload } from './upload';

/** The CSV files beside it only repeat it. */
async function findOwnExport(files: SourceFile[]): Promise<SourceFile | undefined> {
  const [first, second] = files;
  if (first && !second && /^\s*\{/.test(await readStart(first))) return first;
  return files.find(({ path }) => path.endsWith(EXPORT_FILE));
}

/** Reads an upload, or refuses it with a message that names the cause. */
export async function readHistory(upload: Upload, now: Date): Promise<History> {
  if (!upload.bytes.length) throw unreadable('This file is empty');
  const files = await openUpload(upload);
  const history = new Collector(now);
  const own = await findOwnExport(files);
  if (own) await readOwnExport(own, history);
  else {
    await refuseTooManyRows(files);
    for (const file of files) await readTables(file, history);
  }

  const { service, rowCount, artists, skipped } = history;
  if (!service) {
    throw unreadable(
      'Its header is not that of an export from Letterboxd, Goodreads, The StoryGraph, IMDb or Rate Your Music',
    );
  }
  const titles = history.titles.bind(history);
  return { service, rowCount, titles, lists: [...history.lists.values()], artists, skipped };
}
