import { listBundledFiles } from './bundled';
import { readCatalogFiles } from './file';
import type { Entry } from './line';

export async function* readBundledCatalog(): AsyncGenerator<Entry> {
  yield* readCatalogFiles(...(await listBundledFiles()));
}
