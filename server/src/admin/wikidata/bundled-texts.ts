import { namesOf } from '../../features/catalog/artist-records';
import { keysOf } from '../../features/catalog/keys';
import { titlesOf } from '../../features/catalog/work-records';
import { readBundledCatalog } from '../../privileged/catalog/bundled';
import type { CatalogLine } from '../../privileged/catalog/line';

const identities = (line: CatalogLine): string[] =>
  keysOf(line.type === 'artist' ? namesOf(line) : titlesOf(line)).map(
    (key) => `${line.type} ${key}`,
  );

/**
 * What an operator loads wins over the bundled catalog, so Wikidata's "2019 film" would replace a
 * real description. Lines that may be of a bundled work or artist go without theirs.
 */
export async function* sparingBundledTexts(
  lines: AsyncIterable<CatalogLine>,
): AsyncGenerator<CatalogLine> {
  const bundled = new Set<string>();
  for await (const { line } of readBundledCatalog())
    for (const identity of identities(line)) bundled.add(identity);

  for await (const line of lines) {
    const isBundled = identities(line).some((identity) => bundled.has(identity));
    const text = line.type === 'artist' ? 'bio' : 'description';
    yield isBundled ? { ...line, [text]: undefined } : line;
  }
}
