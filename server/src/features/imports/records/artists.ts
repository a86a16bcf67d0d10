import { sql } from '../../../db/sql';
import { sameNameKey } from '../../../text/normalise';
import { newArtist, saveArtists, type ArtistRecord } from '../../catalog/artist-records';
import { indexArtists } from '../../search/indexing';
import type { History } from '../history';
import type { Run } from '../run';
import type { Subject } from './subjects';

/** The liked artists of our own export, found by id or else by name, and those that are missing. */
export async function findArtists({
  db,
  id,
}: Run): Promise<{ subjects: Subject[]; addMissing(): Promise<void> }> {
  const { artists } = await db.one<Pick<History, 'artists'>>(
    sql`SELECT coalesce(artists, '[]') AS artists FROM imports WHERE id = ${id}`,
  );
  const wanted = artists.map((artist) => ({ ...artist, key: sameNameKey(artist.name) }));
  const found = await db.all<{ id: string | null }>(sql`
    SELECT coalesce((SELECT id FROM artists WHERE id = wanted.id), (
      SELECT id FROM artists
      WHERE id = ANY (ARRAY(SELECT artist_id FROM artist_keys WHERE key = wanted.key))
        AND (birth_year = "birthYear") IS NOT FALSE
      ORDER BY birth_year NULLS LAST, id LIMIT 1)) AS id
    FROM json_to_recordset(${JSON.stringify(wanted)}) AS wanted (id uuid, key text, "birthYear" bigint)`);

  const missing = new Map<string, ArtistRecord>();
  const subjects = new Map<string, Subject>();
  for (const [index, { name, key, mark, rows }] of wanted.entries()) {
    const added = missing.get(key) ?? newArtist(name, 'member');
    const artistId = found[index]?.id ?? added.id;
    if (artistId === added.id) missing.set(key, added);
    const marks = [{ ...mark, rows }];
    subjects.set(artistId, { id: artistId, isArtist: true, marks, verdicts: [], items: [] });
  }
  return {
    subjects: [...subjects.values()],
    async addMissing() {
      const added = [...missing.values()];
      await saveArtists(db, added);
      await indexArtists(
        db,
        added.map((artist) => artist.id),
      );
    },
  };
}
