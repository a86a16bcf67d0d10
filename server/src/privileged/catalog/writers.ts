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
import { BATCH_SIZE } from './batches';
import type { ArtistLine, WorkLine } from './line';
import { creditsOf, readOwnArtists } from './own-artists';
import { updatedArtist, updatedWork } from './update';
import type { Writer } from './write';

/** A work's creator line and search terms hold its artists' names. */
async function saveWorksAgain(tx: Queries, artistIds: string[]): Promise<void> {
  const { ids } = await tx.one<{ ids: string[] }>(sql`
    SELECT ARRAY(SELECT DISTINCT work_id FROM credits WHERE artist_id = ANY (${artistIds})) AS ids`);
  while (ids.length) await saveWorks(tx, await readWorks(tx, ids.splice(0, BATCH_SIZE)));
}

export const artistWriter: Writer<ArtistLine, ArtistRecord> = {
  kind: 'artist',
  read: readArtists,
  create: ({ name }) => newArtist(name, 'bundled'),
  update: (_, changes) => changes.map(updatedArtist),
  async save(tx, artists, before) {
    await saveArtists(tx, artists);
    const renamed = artists.filter(({ id, name }) => name !== (before.get(id)?.name ?? name));
    await saveWorksAgain(
      tx,
      renamed.map(({ id }) => id),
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
  save: saveWorks,
};
