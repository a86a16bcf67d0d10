import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { BUNDLED_CATALOG_DIR } from '../../paths';
import { readCatalogFiles } from './file';
import type { Entry } from './line';

export async function* readBundledCatalog(): AsyncGenerator<Entry> {
  const names = (await readdir(BUNDLED_CATALOG_DIR)).filter((name) => name.endsWith('.jsonl'));
  yield* readCatalogFiles(...names.map((name) => join(BUNDLED_CATALOG_DIR, name)));
}
