import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import {
  newArtist,
  readArtists,
  saveArtists,
  type ArtistRecord,
} from '../../features/catalog/artist-records';
import { resolveCredits } from '../../features/catalog/credits';
import {
  newWork,
  readWorks,
  saveWorks,
  type WorkRecord,
} from '../../features/catalog/work-records';
import { indexArtists } from '../../features/search/indexing';
import { readBatches } from './batches';
import type { ArtistLine, WorkLine } from './line';
import { creditsOf, readOwnArtists } from './own-artists';
import { updatedArtist, updatedWork } from './update';
import type { Writer } from './write';

async function touchArtists(tx: Queries, ids: string[]): Promise<void> {
  await tx.run(sql`INSERT INTO touched_artists SELECT unnest(${[...new Set(ids)]}::uuid[])`);
}

/** Search ranks an artist by their works, so each is indexed once, after all of those. */
export async function indexTouchedArtists(tx: Queries): Promise<void> {
  for await (const rows of readBatches<{ id: string }>(
    tx,
    sql`SELECT DISTINCT id FROM touched_artists`,
  ))
    await indexArtists(
      tx,
      rows.map(({ id }) => id),
    );
}

export const artistWriter: Writer<ArtistLine, ArtistRecord> = {
  kind: 'artist',
  read: readArtists,
  create: ({ name }) => newArtist(name, 'bundled'),
  update: (_, changes) => changes.map(updatedArtist),
  async save(tx, artists) {
    await saveArtists(tx, artists);
    await touchArtists(
      tx,
      artists.map(({ id }) => id),
    );
  },
};

export const workWriter: Writer<WorkLine, WorkRecord> = {
  kind: 'work',
  read: readWorks,
  create: ({ type, title }) => newWork(type, title, 'bundled'),
  async update(tx, changes) {
    const own = await readOwnArtists(tx, changes);
    const wanted = changes.map((change) => ({
      change,
      work: { ...change.stored, year: change.line.year ?? change.stored.year },
      credits: creditsOf(change, own),
    }));
    const resolved = await resolveCredits(tx, wanted, 'catalog');
    return resolved.map(({ change, credits }) => updatedWork(change, credits));
  },
  async save(tx, works) {
    await saveWorks(tx, works);
    await touchArtists(
      tx,
      works.flatMap(({ credits }) => credits.map(({ artistId }) => artistId)),
    );
  },
};
