import { takeTurn } from '../../db/locks';
import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import { BATCH_SIZE, inQueuedTransaction } from './batches';
import { finish, noteArtistNames } from './finish';
import type { Entry } from './line';
import { matchLines } from './match';
import { stageLines } from './stage';
import type { Origin } from './update';
import { prepareWorkspace, withoutScans } from './workspace';
import { writeLines, type Tally } from './write';
import { artistWriter, workWriter } from './writers';

export interface Progress {
  step: 'Reading' | 'Matching artists' | 'Matching works' | 'Writing' | 'Finishing';
  lines?: number;
  total?: number;
}

export interface Summary {
  works: Tally;
  artists: Tally;
}

export interface Load {
  /** Called again if the transaction has to start over. */
  read: () => AsyncIterable<Entry> | Iterable<Entry>;
  origin: Origin;
  onProgress?: (progress: Progress) => void;
  /** Has another core write the search index, in a transaction that commits just before the load's. */
  indexDb?: Queries;
}

export const waitForOtherLoads = (tx: Queries): Promise<void> => takeTurn(tx, 'catalog load');

async function runSteps(
  tx: Queries,
  indexTx: Queries,
  { read, origin, onProgress = () => {} }: Load,
): Promise<Summary> {
  await waitForOtherLoads(tx);
  await prepareWorkspace(tx);
  const total = await stageLines(tx, read(), (lines) => onProgress({ step: 'Reading', lines }));
  let lines = 0;
  const onWritten = (count: number): void =>
    onProgress({ step: 'Writing', lines: (lines += count), total });

  // Artists come first, since their other names help to recognise their works.
  onProgress({ step: 'Matching artists' });
  await matchLines(tx, 'artist');
  await noteArtistNames(tx);
  const artists = await withoutScans([tx, indexTx], () =>
    writeLines(tx, artistWriter, origin, onWritten),
  );

  onProgress({ step: 'Matching works' });
  await matchLines(tx, 'work');
  const works = await withoutScans([tx, indexTx], () =>
    writeLines(tx, workWriter(indexTx), origin, onWritten),
  );

  onProgress({ step: 'Finishing' });
  await withoutScans([tx, indexTx], () => finish(tx, indexTx));
  if (total > BATCH_SIZE) await tx.run(sql`ANALYZE works, artists, credits`);
  return { works, artists };
}

/**
 * Adds or updates the records of a catalog, all or nothing. It changes no key of a work or an
 * artist, so members can go on reading and recording them meanwhile.
 */
export const loadCatalog = (bulkDb: Queries, load: Load): Promise<Summary> =>
  inQueuedTransaction(bulkDb, (tx) =>
    inQueuedTransaction(load.indexDb ?? tx, (indexTx) => runSteps(tx, indexTx, load)),
  );
