import { setImmediate } from 'node:timers/promises';
import { chunk } from 'es-toolkit';
import { EXPORT_FILE } from '../../export/format';
import type { History } from '../history';
import { Collector } from './collector';
import { unreadable } from './refusals';
import { readTables } from './tables';
import { readOwnExport } from './taste-archive';
import { openUpload, readStart, type Upload } from './upload';
import { settleViewings } from './viewings';

/** Reads an upload, or refuses it with a message that names the cause. */
export async function readHistory(upload: Upload, now: Date): Promise<History> {
  if (!upload.bytes.length) throw unreadable('This file is empty');
  const files = await openUpload(upload);
  const history = new Collector(now);
  // The CSV files beside our own export only repeat it.
  const own = files.find(({ path }) => path.endsWith(EXPORT_FILE));
  for (const file of own ? [own] : files) {
    const start = await readStart(file);
    if (file === own || (files.length === 1 && /^\s*\{/.test(start)))
      await readOwnExport(file, history);
    else await readTables(file, start, history);
  }

  const { service, rowCount, artists, skipped } = history;
  if (!service) {
    throw unreadable(
      'Its header is not that of an export from Letterboxd, Goodreads, The StoryGraph, IMDb or Rate Your Music',
    );
  }
  const titles = [...history.titles.values()];
  for (const batch of chunk(titles, 1000)) {
    for (const title of batch) title.facts = settleViewings(title.facts);
    await setImmediate();
  }
  return { service, rowCount, titles, lists: [...history.lists.values()], artists, skipped };
}
