import { takeTurn } from '../../db/locks';
import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import { BATCH_SIZE } from './batches';
import type { Entry } from './line';
import { matchArtists, matchWorks } from './match';
import { stageLines } from './stage';
import type { Origin } from './update';
import { prepareWorkspace } from './workspace';
import { writeLines, type Tally } from './write';
import { artistWriter, indexTouchedArtists, workWriter } from './writers';

export interface Progress {
  step: 'Reading' | 'Matching' | 'Writing';
  lines: number;
  /** Known once the file has been read. */
  total?: number;
}

export interface Load {
  /** Called again if the transaction has to start over. */
  read: () => AsyncIterable<Entry> | Iterable<Entry>;
  origin: Origin;
  onProgress?: (progress: Progress) => void;
}

export const waitForOtherLoads = (tx: Queries): Promise<void> => takeTurn(tx, 'catalog load');

/**
 * Adds or updates the records of a catalog, all or nothing. It changes no key of a work or an
 * artist, so members can go on reading and recording them meanwhile.
 */
export const loadCatalog = (
  bulkDb: Queries,
  { read, origin, onProgress }: Load,
): Promise<{ works: Tally; artists: Tally }> =>
  bulkDb.transaction(async (tx) => {
    await waitForOtherLoads(tx);
    await prepareWorkspace(tx);
    const total = await stageLines(tx, read(), (lines) => onProgress?.({ step: 'Reading', lines }));
    let lines = 0;
    const onWritten = (count: number): void =>
      onProgress?.({ step: 'Writing', lines: (lines += count), total });

    // Artists come first, since their other names help to recognise their works.
    onProgress?.({ step: 'Matching', lines, total });
    await matchArtists(tx);
    const artists = await writeLines(tx, artistWriter, origin, onWritten);
    onProgress?.({ step: 'Matching', lines, total });
    await matchWorks(tx);
    const works = await writeLines(tx, workWriter, origin, onWritten);
    await indexTouchedArtists(tx);

    if (total > BATCH_SIZE)
      await tx.run(sql`ANALYZE works, artists, credits, work_keys, artist_keys`);
    return { works, artists };
  });
