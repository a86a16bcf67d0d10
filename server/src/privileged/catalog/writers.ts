import type { Queries } from '../../db/queries';
import {
  newArtist,
  readArtists,
  saveArtists,
  type ArtistRecord,
} from '../../features/catalog/artist-records';
import { resolveCredits } from '../../features/catalog/credits';
import { idsOf } from '../../features/catalog/keys';
import {
  newWork,
  readWorks,
  saveWorks,
  type WorkRecord,
} from '../../features/catalog/work-records';
import { noteTouchedArtists } from './finish';
import type { ArtistLine, WorkLine } from './line';
import { creditsOf, readOwnArtists } from './own-artists';
import { updatedArtist, updatedWork } from './update';
import type { Writer } from './write';

export const artistWriter: Writer<ArtistLine, ArtistRecord> = {
  kind: 'artist',
  read: readArtists,
  create: ({ name }) => newArtist(name, 'bundled'),
  update: (_, changes) => changes.map(updatedArtist),
  async save(tx, artists) {
    await saveArtists(tx, artists);
    await noteTouchedArtists(tx, idsOf(artists));
  },
};

export const workWriter = (indexTx: Queries): Writer<WorkLine, WorkRecord> => ({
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
    await saveWorks(tx, works, indexTx);
    await noteTouchedArtists(
      tx,
      works.flatMap(({ credits }) => credits.map(({ artistId }) => artistId)),
    );
  },
});
