import { chunk, compact } from 'es-toolkit';
import { pMapIterable } from 'p-map';
import type { CatalogLine } from '../../privileged/catalog/line';
import type { Detail, Wikidata } from './client';
import type { Item } from './entity';
import { artistLine, creditsOf, placeIdOf, workLine, type Named } from './lines';
import type { Remember } from './remember';
import { listSlice, slicesDownTo } from './slices';

const IDS_PER_REQUEST = 50;
const REQUESTS_AT_ONCE = 3;

export interface Progress {
  step: string;
  done: number;
  total: number;
}

export interface Choices {
  minPopularity: number;
  artwork: boolean;
  onProgress?: (progress: Progress) => void;
}

type Gathering = Choices & { wikidata: Wikidata; remember: Remember };

async function listWorks({
  wikidata,
  remember,
  minPopularity,
  onProgress,
}: Gathering): Promise<Set<string>> {
  const slices = slicesDownTo(minPopularity);
  const ids = new Set<string>();
  for (const [index, slice] of slices.entries()) {
    for (const id of await listSlice(wikidata, remember, slice)) ids.add(id);
    onProgress?.({ step: 'Listing by class and year', done: index + 1, total: slices.length });
  }
  return ids;
}

/** Gives each item with the id that it was asked by. */
async function* readItems(
  { wikidata, remember, onProgress }: Gathering,
  step: string,
  ids: Set<string | undefined>,
  detail: Detail = 'everything',
): AsyncGenerator<[string, Item]> {
  const sorted = compact([...ids]).sort();
  const batches = pMapIterable(
    chunk(sorted, IDS_PER_REQUEST),
    (batch) => remember([batch, detail], () => wikidata.items(batch, detail)),
    { concurrency: REQUESTS_AT_ONCE },
  );
  let done = 0;
  for await (const items of batches) {
    yield* items;
    done = Math.min(done + IDS_PER_REQUEST, sorted.length);
    onProgress?.({ step, done, total: sorted.length });
  }
}

/** Follows works to their artists and genres, and artists to their places and countries. */
async function readReferences(
  gathering: Gathering,
  workIds: Set<string>,
): Promise<{ artistIds: Set<string>; named: Map<string, Named> }> {
  const artistIds = new Set<string>();
  const placeIds = new Set<string | undefined>();
  const termIds = new Set<string | undefined>();
  const named = new Map<string, Named>();
  function note(askedId: string, { id, labels: [name], facts }: Item): void {
    if (name) named.set(askedId, { id, name, countryId: facts.country?.[0] });
  }

  for await (const [, work] of readItems(gathering, 'Reading works', workIds)) {
    for (const { id } of creditsOf(work)) artistIds.add(id);
    for (const id of work.facts.genre ?? []) termIds.add(id);
  }
  for await (const [id, artist] of readItems(gathering, 'Reading artists', artistIds)) {
    note(id, artist);
    placeIds.add(placeIdOf(artist));
  }
  for await (const [id, place] of readItems(gathering, 'Reading places', placeIds)) {
    note(id, place);
    termIds.add(named.get(id)?.countryId);
  }
  const terms = readItems(gathering, 'Reading genres and countries', termIds, 'labels');
  for await (const [id, term] of terms) note(id, term);
  return { artistIds, named };
}

/** Only ids and names stay in memory: works and artists are read a second time, from disk. */
export async function* gatherLines(gathering: Gathering): AsyncGenerator<CatalogLine> {
  const workIds = await listWorks(gathering);
  const { artistIds, named } = await readReferences(gathering, workIds);
  for (const [step, ids, lineOf] of [
    ['Writing works', workIds, workLine],
    ['Writing artists', artistIds, artistLine],
  ] as const) {
    // Redirects lead several ids to one item.
    const written = new Set<string>();
    for await (const [, item] of readItems(gathering, step, ids)) {
      const line = !written.has(item.id) && lineOf(item, { named, artwork: gathering.artwork });
      written.add(item.id);
      if (line) yield line;
    }
  }
}
