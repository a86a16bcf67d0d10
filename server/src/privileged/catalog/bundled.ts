import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import { BUNDLED_CATALOG_DIR } from '../../paths';
import { readCatalogFiles } from './file';
import type { Entry } from './line';
import { loadCatalog, waitForOtherLoads } from './load';

export async function listBundledFiles(folder = BUNDLED_CATALOG_DIR): Promise<string[]> {
  const names = (await readdir(folder)).filter((name) => name.endsWith('.jsonl'));
  return names.sort().map((name) => join(folder, name));
}

export async function* readBundledCatalog(): AsyncGenerator<Entry> {
  yield* readCatalogFiles(...(await listBundledFiles()));
}

/** Loads the folder's files as one catalog, if they have changed. Resolves to whether they had. */
export async function loadBundledCatalog(
  bulkDb: Queries,
  folder = BUNDLED_CATALOG_DIR,
): Promise<boolean> {
  const paths = await listBundledFiles(folder);
  const hash = createHash('sha256');
  for (const path of paths) hash.update(await readFile(path));
  const digest = hash.digest('hex');

  // Asked before waiting, so that a server can start while an operator's load runs.
  if (await bulkDb.first(sql`SELECT FROM bundled_catalog WHERE digest = ${digest}`)) return false;
  return bulkDb.transaction(async (tx) => {
    await waitForOtherLoads(tx);
    const first = await tx.run(
      sql`UPDATE bundled_catalog SET digest = ${digest} WHERE digest IS DISTINCT FROM ${digest}`,
    );
    if (first) await loadCatalog(tx, { read: () => readCatalogFiles(...paths), origin: 'bundled' });
    return first > 0;
  });
}
