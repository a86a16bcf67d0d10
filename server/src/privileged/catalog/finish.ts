import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import { idsOf } from '../../features/catalog/keys';
import { refreshWorks } from '../../features/catalog/work-records';
import { indexArtists } from '../../features/search/indexing';
import { overlap, readBatches } from './batches';

// Works and artists depend on each other. A load notes what it disturbs, and settles that last.

/** Before any is written: a line may rename its artist, and a credit one that a member typed. */
export async function noteArtistNames(tx: Queries): Promise<void> {
  await tx.run(sql`
    INSERT INTO former_names SELECT id, name FROM artists WHERE source = 'member'
    UNION SELECT id, name FROM artists JOIN matches ON record_id = id`);
}

export async function noteTouchedArtists(tx: Queries, ids: string[]): Promise<void> {
  await tx.run(sql`INSERT INTO touched_artists SELECT unnest(${[...new Set(ids)]}::uuid[])`);
}

/** A work shows its creators' names, and search ranks an artist by their works. */
export async function finish(tx: Queries): Promise<void> {
  const worksOfRenamed = sql`
    SELECT DISTINCT work_id AS id
    FROM former_names former JOIN artists a USING (id) JOIN credits ON artist_id = a.id
    WHERE a.name <> former.name`;
  const touched = sql`SELECT DISTINCT id FROM touched_artists ORDER BY id`;
  await overlap(readBatches<{ id: string }>(tx, worksOfRenamed), (works) =>
    refreshWorks(tx, idsOf(works)),
  );
  await overlap(readBatches<{ id: string }>(tx, touched), (artists) =>
    indexArtists(tx, idsOf(artists)),
  );
}
