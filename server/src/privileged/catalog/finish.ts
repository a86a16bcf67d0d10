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
export async function finish(tx: Queries, indexTx: Queries): Promise<void> {
  // No join: with a scan that it has been told to avoid, the planner finds every order of joins as good.
  const worksOfRenamed = sql`
    SELECT DISTINCT unnest(ARRAY(SELECT work_id FROM credits WHERE artist_id = former.id)) AS id
    FROM former_names former WHERE name <> (SELECT name FROM artists WHERE id = former.id)`;
  const touched = sql`SELECT DISTINCT id FROM touched_artists ORDER BY id`;
  await overlap(readBatches<{ id: string }>(tx, worksOfRenamed), (works) =>
    refreshWorks(tx, idsOf(works), indexTx),
  );
  await overlap(readBatches<{ id: string }>(tx, touched), (artists) =>
    indexArtists(tx, idsOf(artists), indexTx),
  );
}
